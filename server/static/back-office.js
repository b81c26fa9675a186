// Behaviour of the back office's pages. Markup opts in through data attributes.

function addClickHandler(selector, handleClick) {
  for (const button of document.querySelectorAll(selector)) {
    button.addEventListener('click', () => handleClick(button));
  }
}

/** Blocks a second submission while the first is in progress. */
function preventDoubleSubmit(form) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy === 'true') event.preventDefault();
    form.ariaBusy = 'true';
  });
  window.addEventListener('pageshow', () => (form.ariaBusy = null));
}

/** Asks before leaving a form with unsaved input. A form that the server returned starts as unsaved. */
function guardUnsavedInput(form) {
  let hasUnsavedInput = form.dataset.unsaved === 'true';
  form.addEventListener('input', (event) => (hasUnsavedInput ||= event.target.name !== ''));
  form.addEventListener('submit', () => (hasUnsavedInput = false));
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedInput) event.preventDefault();
  });
}

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase();
}

/** Hides the checkboxes of the enclosing fieldset whose label lacks the text of `input`. */
function enableCheckboxFilter(input) {
  const labels = input.closest('fieldset').querySelectorAll('.checkbox');
  input.addEventListener('input', () => {
    const query = foldText(input.value.trim());
    labels.forEach((label) => (label.hidden = !foldText(label.textContent).includes(query)));
  });
  input.addEventListener('keydown', (event) => {
    if (event.key === 'Enter') event.preventDefault();
  });
}

/** Rejects an oversized file before the upload, which the server would cut off with the rest of the form. */
function enforceFileSizeLimit(input) {
  const maxMebibytes = Number(input.dataset.maxMebibytes);
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > maxMebibytes * 1024 * 1024;
    input.setCustomValidity(isTooLarge ? `Choose a file of up to ${maxMebibytes} MiB.` : '');
    input.reportValidity();
  });
}

addClickHandler('[data-dialog]', (button) => document.getElementById(button.dataset.dialog).showModal());
addClickHandler('[data-close-dialog]', (button) => button.closest('dialog').close());
addClickHandler('[data-menu]', (button) => (button.ariaExpanded = String(button.ariaExpanded === 'false')));
addClickHandler('[data-history-back]', () => window.history.back());
addClickHandler('[data-print]', () => window.print());
document.querySelectorAll('main form[method=post]').forEach(preventDoubleSubmit);
document.querySelectorAll('[data-unsaved]').forEach(guardUnsavedInput);
document.querySelectorAll('[data-checkbox-filter]').forEach(enableCheckboxFilter);
document.querySelectorAll('[data-max-mebibytes]').forEach(enforceFileSizeLimit);
document.querySelector('[aria-invalid=true]')?.focus();
