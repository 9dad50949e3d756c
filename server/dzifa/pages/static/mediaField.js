import {markModified} from './formGuards.js';
import {uploadFile} from './requests.js';

function initializeMediaField(field) {
  const list = field.querySelector('ul');
  const input = field.querySelector('[type=file]');
  const progressText = field.querySelector('[data-progress]');
  const errorText = field.querySelector('[data-request-error]');
  let pendingCount = 0;

  function addPendingCount(delta) {
    pendingCount += delta;
    progressText.textContent = pendingCount ? `Uploading… ${pendingCount} to go.` : '';
    // An invalid input blocks submission, so a save cannot omit a file that is still uploading.
    input.setCustomValidity(pendingCount ? 'Wait for the upload to finish.' : '');
  }

  input.addEventListener('change', async () => {
    const files = [...input.files];
    input.value = '';
    errorText.textContent = '';
    markModified(field);
    addPendingCount(files.length);
    for (const file of files) {
      try {
        const item = await uploadFile(field.dataset.uploadUrl, file);
        list.replaceChildren(...(input.multiple ? list.children : []), item);
      } catch (error) {
        errorText.append(`${file.name}: ${error.message} `);
      }
      addPendingCount(-1);
    }
  });

  list.addEventListener('click', ({target}) => {
    if (target.matches('[data-make-main]')) {
      list.prepend(target.closest('li'));
      markModified(field);
    } else if (target.matches('[data-remove]')) {
      target.closest('li').remove();
      markModified(field);
    }
  });
}

document.querySelectorAll('[data-upload-url]').forEach(initializeMediaField);
