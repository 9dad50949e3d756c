import {fetchHtml} from './requests.js';

const REFRESH_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;

const region = document.querySelector('[data-refreshed-region]');
const errorNotice = document.querySelector('[data-refresh-error]');

function replaceRegion(newRegion) {
  const focusedUrl = region.querySelector('a:focus')?.href;
  region.replaceChildren(...newRegion.childNodes);
  const links = [...region.querySelectorAll('a')];
  links.find(link => link.href === focusedUrl)?.focus({preventScroll: true});
}

async function refreshRegion() {
  try {
    const signal = window.AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const page = await fetchHtml(window.location.href, {signal});
    const newRegion = page.querySelector('[data-refreshed-region]');
    if (!newRegion.isEqualNode(region)) {
      replaceRegion(newRegion);
    }
    document.title = page.querySelector('title').textContent;
    errorNotice.hidden = true;
  } catch {
    errorNotice.hidden = false;
  }
  setTimeout(refreshRegion, REFRESH_INTERVAL_MS);
}

setTimeout(refreshRegion, REFRESH_INTERVAL_MS);
