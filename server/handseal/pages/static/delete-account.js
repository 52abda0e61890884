import { postJson } from './api.js';
import { getElement } from './dom.js';
import { translate } from './localization.js';

const EXPLAINED_REASONS = ['invalid_email', 'invalid_code', 'too_many_attempts', 'too_many_codes', 'unreachable'];

/** @param {'email' | 'code'} name */
function getStep(name) {
  return {
    form: getElement(`${name}-form`),
    input: /** @type {HTMLInputElement} */ (getElement(name)),
    error: getElement(`${name}-error`),
  };
}

/** @typedef {ReturnType<typeof getStep>} Step */

const emailStep = getStep('email');
const codeStep = getStep('code');

/**
 * @param {Step} step
 * @param {string | null} reason Null clears the error.
 */
function showError({ input, error }, reason) {
  error.textContent = reason && translate(`deletion_error.${EXPLAINED_REASONS.includes(reason) ? reason : 'unknown'}`);
  input.ariaInvalid = String(reason !== null);
}

/** @param {Step} shownStep */
function showStep(shownStep) {
  for (const step of [emailStep, codeStep]) step.form.hidden = step !== shownStep;
  showError(shownStep, null);
  shownStep.input.focus();
}

/**
 * Ignores a second submission while the first is pending.
 * @param {Step} step
 * @param {string} path
 * @param {object} body
 * @returns {Promise<boolean>} Whether the server accepted the request.
 */
async function submitStep(step, path, body) {
  if (step.form.ariaBusy === 'true') return false;
  step.form.ariaBusy = 'true';
  getElement('resend-status').textContent = '';
  showError(step, null);
  const reason = await postJson(path, body);
  step.form.ariaBusy = 'false';
  showError(step, reason);
  if (reason) step.input.focus();
  return reason === null;
}

/** @param {Step} step The step that shows a failure. */
async function requestCode(step) {
  const email = emailStep.input.value.trim();
  const isSent = await submitStep(step, 'account/deletion/code', { email, language: document.documentElement.lang });
  if (isSent) {
    getElement('code-instruction').textContent = translate('deletion.code_sent', { email });
    codeStep.input.value = '';
    showStep(codeStep);
  }
  return isSent;
}

async function deleteAccount() {
  const body = { email: emailStep.input.value, code: codeStep.input.value };
  if (!(await submitStep(codeStep, 'account/deletion', body))) return;
  getElement('request').hidden = true;
  getElement('result').hidden = false;
  getElement('result-title').focus();
}

emailStep.form.addEventListener('submit', (event) => {
  event.preventDefault();
  requestCode(emailStep);
});
codeStep.form.addEventListener('submit', (event) => {
  event.preventDefault();
  deleteAccount();
});
getElement('resend').addEventListener('click', async () => {
  if (await requestCode(codeStep)) getElement('resend-status').textContent = translate('deletion.resent');
});
getElement('change-email').addEventListener('click', () => showStep(emailStep));
for (const step of [emailStep, codeStep]) step.input.addEventListener('input', () => showError(step, null));
