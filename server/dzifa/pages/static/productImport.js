import {uploadFile} from './requests.js';

const input = document.querySelector('[type=file]');
const progressText = document.querySelector('[data-progress]');
const errorText = document.querySelector('[data-request-error]');
const report = document.querySelector('[data-report]');

let previewedFile;

async function requestReport(query, progressMessage) {
  input.disabled = true;
  report.replaceChildren();
  errorText.textContent = '';
  progressText.textContent = progressMessage;
  try {
    const url = `/console/products/import?${new URLSearchParams(query)}`;
    report.replaceChildren(await uploadFile(url, previewedFile));
  } catch (error) {
    errorText.textContent = error.message;
  }
  progressText.textContent = `File: ${previewedFile.name}`;
  input.disabled = false;
}

input.addEventListener('change', async () => {
  const [file] = input.files;
  // Copy the bytes: the browser refuses to read a file that is saved again after it was chosen.
  previewedFile = new File([await file.arrayBuffer()], file.name);
  input.value = '';
  await requestReport({}, `Checking ${file.name}…`);
});

report.addEventListener('click', async ({target}) => {
  const {previewedHash} = target.dataset;
  if (previewedHash) {
    await requestReport({previewed_hash: previewedHash}, `Importing ${previewedFile.name}…`);
  }
});
