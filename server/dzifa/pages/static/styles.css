/* The palette is that of src/theme/palettes.ts. */
:root {
  color-scheme: light;
  --canvas: #f8fafc;
  --surface: #fff;
  --outline: #dbeafe;
  --foreground: #0f172a;
  --muted: #64748b;
  --accent: #4f46e5;
  --accent-text: #4f46e5;
  --on-accent: #fff;
  --destructive: #be123c;
  --success: #065f46;
  --warning: #92400e;
  --error: #be123c;
  --tint: color-mix(in srgb, var(--accent) 8%, transparent);
  --border: 1px solid var(--outline);
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --canvas: #0f172a;
    --surface: #1e293b;
    --outline: #1e3a8a;
    --foreground: #f1f5f9;
    --muted: #94a3b8;
    --accent-text: #818cf8;
    --success: #34d399;
    --warning: #fbbf24;
    --error: #fb7185;
  }
}

/* Elements */
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  background: var(--canvas);
  color: var(--foreground);
  font:
    0.9375rem/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
  font-weight: 900;
}
.stack > h2::before {
  content: '';
  display: inline-block;
  width: 4px;
  height: 16px;
  margin: 0 8px -1px 0;
  border-radius: 2px;
  background: var(--accent-text);
}
a {
  color: var(--accent-text);
}
ul,
ol,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}
small {
  font-size: 0.8125rem;
}
small,
del,
dt,
.muted,
::placeholder {
  color: var(--muted);
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}
input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid color-mix(in srgb, var(--muted) 60%, transparent);
  border-radius: 12px;
  background: var(--surface);
  font-size: 1rem;
}
textarea {
  min-height: 104px;
  field-sizing: content;
  resize: vertical;
}
[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 24px;
  min-height: 24px;
  accent-color: var(--accent);
}
[aria-invalid] {
  --focus: var(--error);
  border: 2px solid var(--error);
}
:focus-visible,
.file-button:has(:focus-visible) {
  outline: 2px solid var(--focus, var(--accent-text));
  outline-offset: 2px;
}
:is(input, select, textarea):focus-visible {
  outline-offset: 0;
}
summary {
  padding: 11px 0;
  color: var(--tone, var(--accent-text));
  font-weight: 700;
  cursor: pointer;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px 10px 0;
  text-align: left;
}
td {
  border-top: var(--border);
}
th,
.nowrap {
  white-space: nowrap;
}
th.wide {
  width: 100%;
}
[hidden],
p:empty,
ul:empty,
div:empty {
  display: none;
}

/* Layout */
.container {
  max-width: 1080px;
  margin-inline: auto;
  padding: 16px;
}
.container.medium {
  max-width: 720px;
}
.container.narrow {
  max-width: 480px;
  padding-top: min(8vw, 64px);
}
.stack,
.columns,
.field-grid {
  display: grid;
  gap: 16px;
  align-content: start;
  align-items: start;
}
.field-grid {
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px 12px;
}
.field-grid.dimensions {
  grid-template-columns: repeat(3, 1fr);
}
.page-heading,
.actions,
.chips,
.total {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.page-heading,
.total {
  justify-content: space-between;
  min-height: 48px;
}
.card {
  padding: 16px;
  border: var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card.rows,
details.card:not([open]) {
  padding-block: 4px;
}
.filters {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.filters > :not(select) {
  grid-column: span 2;
}

/* Header */
.site-header {
  --focus: var(--on-accent);
  background: var(--accent);
  color: var(--on-accent);
}
.site-header .container {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 24px;
  padding-block: 8px;
}
.site-header nav {
  display: flex;
  grid-area: 2 / span 2;
  gap: 4px;
}
.site-header nav a {
  flex: auto;
  padding: 11px 16px;
  border-radius: 22px;
  color: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.site-header nav [aria-current='true'] {
  background: var(--on-accent);
  color: var(--accent);
}
.wordmark {
  color: inherit;
  font-size: 1.5rem;
  font-weight: 900;
  letter-spacing: -0.03em;
  line-height: 44px;
  text-decoration: none;
}
.account {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 12px;
  font-size: 0.8125rem;
  white-space: nowrap;
}
.account span {
  overflow: hidden;
  text-overflow: ellipsis;
}
.account button {
  flex: none;
  min-height: 44px;
  padding: 0;
  font-weight: 800;
}

/* Tones */
.accent {
  --tone: var(--accent-text);
}
.success {
  --tone: var(--success);
}
.warning {
  --tone: var(--warning);
}
.error {
  --tone: var(--error);
}
.neutral {
  --tone: var(--foreground);
}
.badge,
.notice {
  background: color-mix(in srgb, var(--tone) 12%, var(--canvas));
  color: var(--tone);
  font-weight: 700;
}
.badge {
  display: inline-block;
  flex: none;
  width: fit-content;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 0.8125rem;
  letter-spacing: 0;
  vertical-align: middle;
}
.notice {
  padding: 12px 16px;
  border-left: 5px solid;
  border-radius: 12px;
}

/* Controls */
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 18px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.outline {
  border: 1.5px solid;
  background: none;
  color: var(--accent-text);
}
.button.destructive {
  background: var(--destructive);
}
.text-button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0 4px;
  color: var(--tone, var(--accent-text));
  font-size: 0.8125rem;
  font-weight: 700;
}
:is(a, button, .button):active {
  opacity: 0.7;
}
.file-button {
  position: relative;
}
.file-button input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin: -8px 0 0 -6px;
  font-weight: 700;
  text-decoration: none;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
.chip[aria-current='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.count {
  font-weight: 900;
}
.field {
  display: grid;
  gap: 6px;
}
.label,
th {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.input-group {
  display: flex;
  gap: 8px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 600;
}
.field-error {
  width: 100%;
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 700;
}
.number-field {
  width: 64px;
  text-align: center;
}
.number-field input {
  min-height: 44px;
  padding: 4px;
  font-weight: 800;
  text-align: center;
}
.save-bar {
  position: sticky;
  bottom: 12px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 12px 10px 20px;
  border: 1px solid var(--accent-text);
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 6px 24px #0f172a26;
}
.unsaved-label {
  color: var(--warning);
  font-weight: 700;
}
[data-edit-state='unmodified'] .save-bar {
  position: static;
  border-color: transparent;
  background: none;
  box-shadow: none;
}
[data-edit-state='unmodified'] .unsaved-label {
  visibility: hidden;
}

/* Lists */
.rows > * + * {
  border-top: var(--border);
}
.row {
  padding-block: 12px;
  color: inherit;
  text-decoration: none;
}
.row:not(.columns) {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px 12px;
}
.row.wrap {
  flex-wrap: wrap;
}
a.row:hover .row-text strong {
  color: var(--accent-text);
}
.row-text {
  display: grid;
  flex: 1 1 96px;
  gap: 2px;
}
.row-end {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 2px;
}
.row-controls {
  display: flex;
  align-items: end;
  gap: 8px;
  margin-left: auto;
}
.search-results {
  padding-inline: 12px;
  border: var(--border);
  border-radius: 12px;
  background: var(--canvas);
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent-text);
  object-fit: cover;
}
.bullets {
  display: grid;
  gap: 8px;
  padding-left: 20px;
  list-style: disc;
}
.facts {
  display: grid;
  grid-template-columns: 6rem 1fr;
  gap: 8px;
}
.statistics {
  display: flex;
  gap: 8px;
  text-align: center;
}
.statistics div {
  flex: 1;
  padding: 8px 4px;
  border: var(--border);
  border-radius: 12px;
  font-size: 0.8125rem;
}
.statistics dd,
.total strong {
  font-size: 1.375rem;
  font-weight: 900;
}
.total {
  padding-top: 12px;
  border-top: var(--border);
}
.timeline li {
  position: relative;
  display: grid;
  margin-left: 6px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--outline);
}
.timeline li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.timeline li::before {
  content: '';
  position: absolute;
  top: 0;
  left: -9px;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--accent-text);
}
.timeline strong {
  margin-top: -3px;
}

/* Content */
.price {
  flex: none;
  color: var(--accent-text);
  font-weight: 900;
}
.multiline {
  white-space: pre-line;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 40px;
  text-align: center;
}
.empty-state > .icon {
  width: 80px;
  height: 80px;
  padding: 22px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent-text);
  overflow: visible;
}
.media-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(144px, 1fr));
  gap: 4px 12px;
}
.media-grid li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}
.media-grid :is(img, video) {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--tint);
  object-fit: contain;
}
.media-grid .video {
  grid-column: 1 / -1;
}
.main-label,
[data-make-main] {
  display: none;
}
.multiple li:first-child .main-label,
.multiple li + li [data-make-main] {
  display: block;
}
.tagged-photo {
  position: relative;
}
.tagged-photo img {
  display: block;
  width: 100%;
  border-radius: 12px;
  cursor: crosshair;
}
.marker,
[data-picker='tags'] [data-product-id]::before {
  position: absolute;
  width: 28px;
  border: 2px solid;
  border-radius: 50%;
  box-sizing: border-box;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 800;
  line-height: 24px;
  text-align: center;
  translate: -50% -50%;
  pointer-events: none;
}
[data-picker='tags'] [data-product-id] {
  counter-increment: tag;
}
[data-picker='tags'] [data-product-id]::before {
  content: counter(tag);
  top: 18px;
  left: 6px;
}

@media (min-width: 800px) {
  .sticky {
    position: sticky;
    top: 16px;
  }
  .columns {
    grid-template-columns: 3fr 2fr;
  }
  .columns.sidebar-first {
    grid-template-columns: 2fr 3fr;
  }
  .filters {
    grid-template-columns: 2fr 1fr 1fr auto;
  }
  .filters > :not(select),
  .site-header nav {
    grid-area: auto;
  }
  .site-header .container {
    grid-template-columns: auto auto 1fr;
  }
}

@media print {
  :root {
    --canvas: #fff;
    --muted: #000;
    --outline: #000;
  }
  .site-header,
  .back-link,
  .button {
    display: none;
  }
}
