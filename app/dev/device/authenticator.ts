import type { AuthenticationResult, Authenticator } from '@/device/authenticator';

/** Set this localStorage key to any value to preview a phone without a passcode. */
const NO_PASSCODE_KEY = 'authenticator/no-passcode';

const isAvailable = async () => localStorage.getItem(NO_PASSCODE_KEY) === null;

function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-prompt';
  dialog.ariaLabel = promptMessage;
  dialog.innerHTML = `
    <form method="dialog">
      <h2></h2>
      <p>A phone asks for your face, fingerprint or passcode here.</p>
      <button value="success">Authenticate</button>
      <button value="failed">Cancel</button>
    </form>`;
  dialog.querySelector('h2')?.append(promptMessage);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'success' ? 'success' : 'failed');
    };
  });
}

export const authenticator: Authenticator = {
  isAvailable,
  authenticate: async (promptMessage) =>
    (await isAvailable()) ? showPrompt(promptMessage) : 'unavailable',
};
