// Prevents double submission and the loss of unsaved edits.

const RESUBMIT_DELAY_MS = 10_000;

let submittedForm = null;

/** Marks the edit form that contains `element` as modified. */
export function markModified(element) {
  element.closest('[data-edit-state]')?.setAttribute('data-edit-state', 'modified');
}

document.addEventListener('input', ({target}) => {
  if (target.name) {
    markModified(target);
  }
});

document.addEventListener('submit', event => {
  if (event.target === submittedForm) {
    event.preventDefault();
    return;
  }
  submittedForm = event.target;
  // The page stays if the navigation is stopped, and the form must then work again.
  setTimeout(() => (submittedForm = null), RESUBMIT_DELAY_MS);
});

window.addEventListener('beforeunload', event => {
  const modifiedForm = document.querySelector('[data-edit-state=modified]');
  if (modifiedForm && modifiedForm !== submittedForm) {
    submittedForm = null;
    event.preventDefault();
  }
});
