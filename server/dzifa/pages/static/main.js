import './formGuards.js';

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
document.querySelector('[data-reload]')?.addEventListener('click', () => window.location.reload());

document.querySelector('[aria-invalid]')?.focus();
document.querySelector('.field-error:not(:empty)')?.scrollIntoView({block: 'center'});
