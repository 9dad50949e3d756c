import {markModified} from './formGuards.js';
import {fetchHtml} from './requests.js';

const SEARCH_DEBOUNCE_MS = 250;

function formatCedis(pesewas) {
  return `GHS ${(pesewas / 100).toLocaleString('en-GB', {minimumFractionDigits: 2})}`;
}

function renderTotal(picker) {
  const totalText = picker.querySelector('[data-total]');
  const budgetBadge = picker.querySelector('[data-budget-pesewas]');
  let totalPesewas = 0;
  for (const input of picker.querySelectorAll('[name$=-qty]')) {
    totalPesewas += (Number(input.value) || 0) * Number(input.closest('li').dataset.pricePesewas);
  }
  if (totalText) {
    totalText.textContent = formatCedis(totalPesewas);
  }
  if (budgetBadge) {
    const remainder = Number(budgetBadge.dataset.budgetPesewas) - totalPesewas;
    const suffix = remainder < 0 ? 'over budget' : 'left in the budget';
    budgetBadge.textContent = `${formatCedis(Math.abs(remainder))} ${suffix}`;
    budgetBadge.className = `badge ${remainder < 0 ? 'error' : 'success'}`;
  }
}

/** The picker dispatches `rowschange`, whose `detail` is the added row, or null after a removal. */
function initializePicker(picker) {
  const rows = picker.querySelector('[data-rows]');
  const results = picker.querySelector('[data-results]');
  const searchInput = picker.querySelector('[type=search]');
  const errorText = picker.querySelector('[data-request-error]');
  let debounceTimer;

  async function searchProducts() {
    const q = searchInput.value;
    const query = new URLSearchParams({q, field_name: picker.dataset.picker});
    errorText.textContent = '';
    try {
      const fragment = q.trim() ? await fetchHtml(`/console/product-search?${query}`) : '';
      if (q === searchInput.value) {
        results.replaceChildren(fragment);
        results.querySelector('li, p')?.scrollIntoView({block: 'nearest'});
      }
    } catch (error) {
      errorText.textContent = error.message;
    }
  }

  function publishChange(addedRow) {
    markModified(picker);
    renderTotal(picker);
    picker.dispatchEvent(new window.CustomEvent('rowschange', {detail: addedRow}));
  }

  function addRow(newRow) {
    const existingRow = rows.querySelector(`[data-product-id="${newRow.dataset.productId}"]`);
    const row = existingRow ?? rows.appendChild(newRow);
    searchInput.value = '';
    results.replaceChildren();
    searchInput.focus();
    publishChange(row);
  }

  searchInput.addEventListener('input', () => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(searchProducts, SEARCH_DEBOUNCE_MS);
  });
  searchInput.addEventListener('keydown', event => {
    // Enter would submit the surrounding form.
    if (event.key === 'Enter') {
      event.preventDefault();
    }
  });
  picker.addEventListener('click', ({target}) => {
    if (target.matches('[data-add]')) {
      addRow(target.closest('li').querySelector('template').content.firstElementChild);
    } else if (target.matches('[data-remove]')) {
      target.closest('li').remove();
      publishChange(null);
    }
  });
  rows.addEventListener('input', () => renderTotal(picker));
  renderTotal(picker);
}

document.querySelectorAll('[data-picker]').forEach(initializePicker);
