const CODE_LENGTH = 6;

const FORM_HTML = `
  <h1></h1>
  <label for="code"></label>
  <div class="code-field">
    ${'<span class="code-cell" aria-hidden="true"></span>'.repeat(CODE_LENGTH)}
    <input id="code" inputmode="numeric" autocomplete="off" aria-describedby="code-error" />
  </div>
  <p id="code-error" class="code-error" role="alert"></p>
  <button class="button">Connect</button>`;

/**
 * Creates the six-digit form. It submits by itself at the last digit.
 * @param {{ heading: string, hint: string, onSubmit: (code: string) => Promise<void> }} options
 */
export function createCodeForm({ heading, hint, onSubmit }) {
  const element = Object.assign(document.createElement('form'), { className: 'card code-form' });
  element.innerHTML = FORM_HTML;
  element.querySelector('h1').textContent = heading;
  element.querySelector('label').textContent = hint;
  const input = element.querySelector('input');
  const error = element.querySelector('.code-error');
  let isSubmitting = false;

  function setCode(text) {
    input.value = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    element.querySelectorAll('.code-cell').forEach((cell, index) => {
      cell.textContent = input.value[index] ?? '';
      cell.classList.toggle('is-current', index === Math.min(input.value.length, CODE_LENGTH - 1));
    });
  }

  async function submitCode() {
    if (isSubmitting) return;
    if (input.value.length < CODE_LENGTH) {
      error.textContent = 'Enter all six digits.';
      return;
    }
    isSubmitting = true;
    await onSubmit(input.value);
    isSubmitting = false;
  }

  function enterCode(text) {
    setCode(text);
    if (input.value.length === CODE_LENGTH) submitCode();
  }

  input.addEventListener('input', () => enterCode(input.value));
  element.addEventListener('submit', (event) => {
    event.preventDefault();
    submitCode();
  });
  setCode('');

  return {
    element,
    enterCode,
    focusInput: () => input.focus(),
    showError(message) {
      error.textContent = message;
      setCode('');
      input.focus();
    },
  };
}
