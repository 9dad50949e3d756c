/** Requests HTML from the console. Rejects with an Error whose message is written for staff. */
export async function fetchHtml(url, options) {
  const template = document.createElement('template');
  let response;
  try {
    response = await fetch(url, options);
    template.innerHTML = await response.text();
  } catch (cause) {
    throw new Error('Dzifa did not answer. Check the connection and try again.', {cause});
  }
  if (response.redirected) {
    throw new Error('You have been signed out. Sign in in a new tab, then try again.');
  }
  if (response.status === 413) {
    throw new Error('The file is too large.');
  }
  if (!response.ok) {
    const message = template.content.querySelector('[data-error-message]')?.textContent;
    throw new Error(message ?? 'Something went wrong. Try again.');
  }
  return template.content;
}

export function uploadFile(url, file) {
  const body = new FormData();
  body.set('csrf_token', document.querySelector('[name=csrf_token]').value);
  body.set('file', file);
  return fetchHtml(url, {method: 'POST', body});
}
