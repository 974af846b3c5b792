/** Returns a mailer that prints each code and remembers the last one of each address. */
export function createConsoleMailer() {
  const codesByEmail = new Map();
  return {
    getLastCode: (email) => codesByEmail.get(email),

    async sendSignInCode(email, code) {
      codesByEmail.set(email, code);
      console.log(`Sign-in code for ${email}: ${code}`);
    },
  };
}
