import { createCodeForm } from './codeForm.js';

function describeRefusal({ code, attemptsLeft }) {
  if (code === 'wrongCode') {
    return `That code isn’t right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
  }
  if (code === 'codeLocked') return 'Too many wrong codes. Get a new code on your phone.';
  return 'Can’t reach your phone. Check that Kinora is open and on the same Wi-Fi.';
}

async function exchangeCode(sessionPath, code) {
  try {
    const response = await fetch(sessionPath, { method: 'POST', body: JSON.stringify({ code }) });
    return await response.json();
  } catch {
    return { code: 'unreachable' };
  }
}

/** Returns the code that a QR address carries, and removes it from the address bar. */
function takeCodeFromAddress() {
  const code = new URLSearchParams(location.hash.slice(1)).get('code');
  if (code) history.replaceState(null, '', location.pathname);
  return code;
}

/**
 * Resolves to a bearer token: the one this tab has stored, or else one for the code in the address or in
 * the form that it shows in `container`.
 * @param {{ sessionPath: string, container: HTMLElement, heading: string, hint: string }} options
 * @returns {Promise<string>}
 */
export function openSession({ sessionPath, container, heading, hint }) {
  const addressCode = takeCodeFromAddress();
  const storedToken = sessionStorage.getItem(sessionPath);
  if (storedToken && !addressCode) return Promise.resolve(storedToken);

  return new Promise((resolve) => {
    const form = createCodeForm({
      heading,
      hint,
      async onSubmit(code) {
        const reply = await exchangeCode(sessionPath, code);
        if (!reply.token) return form.showError(describeRefusal(reply));
        sessionStorage.setItem(sessionPath, reply.token);
        form.element.remove();
        resolve(reply.token);
      },
    });
    container.replaceChildren(form.element);
    form.focusInput();
    if (addressCode) form.enterCode(addressCode);
  });
}

/** Drops the stored token, after the server refused it. */
export function forgetSession(sessionPath) {
  sessionStorage.removeItem(sessionPath);
}
