/* The colours are set in the page, from rules/src/palettes.ts. */

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
}
html {
  scroll-padding-bottom: 6rem;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
}
h1,
h2,
h3,
b,
th {
  font-weight: 600;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}
a,
summary {
  color: var(--link);
}
summary {
  width: fit-content;
  padding: 2px 0;
  cursor: pointer;
}
details[open] > summary {
  margin-bottom: 4px;
}
small,
.quiet,
.loading,
::placeholder {
  color: var(--quiet);
}
abbr {
  color: var(--trophy);
  font-weight: 600;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
h1:focus-visible {
  outline: none;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* Layout */

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  min-height: 52px;
  padding: 0 max(16px, 50% - 584px);
  background: var(--brand);
  color: var(--onBrand);
}
header a {
  color: inherit;
  outline-color: var(--onBrand);
  outline-offset: -2px;
  padding: 15px 10px;
  text-decoration: none;
}
header .brand {
  padding-left: 0;
  font-weight: 600;
}
header nav {
  display: flex;
  flex-wrap: wrap;
  margin-right: auto;
}
header a:is(:hover, [aria-current]):not(.brand) {
  background: var(--brandDeep);
}
.me {
  max-width: 18rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
main,
section,
form,
.card,
dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
main {
  max-width: 1200px;
  margin: auto;
  padding: 24px 16px 72px;
  gap: 16px;
}
section {
  margin-top: 8px;
}
.row,
.heading,
.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.row:has(> .field) {
  align-items: start;
}
.heading > :first-child,
.bar > :first-child {
  min-width: 0;
  margin-right: auto;
}
.card,
.table,
.empty,
.bar,
dialog {
  margin: 0;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
}
.card,
.bar {
  gap: 8px;
  padding: 12px 16px;
}
.narrow {
  max-width: 36rem;
  gap: 12px;
  padding: 16px;
}
.empty {
  padding: 24px;
  color: var(--quiet);
  text-align: center;
}
.bar {
  position: sticky;
  bottom: 0;
  border-color: var(--outline);
}
dialog {
  width: min(44rem, 100% - 32px);
  margin: auto;
  padding: 24px;
  scroll-padding-bottom: 4rem;
  color: inherit;
}
dialog progress {
  order: -1;
  width: 6rem;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog form > .row:last-child {
  position: sticky;
  bottom: -24px;
  margin-block: -4px -12px;
  padding-block: 12px;
  background: var(--surface);
  justify-content: end;
}
.failure {
  color: var(--fall);
  white-space: normal;
}
.notice {
  position: fixed;
  inset: auto 16px 16px;
  pointer-events: none;
}
.notice p {
  width: fit-content;
  margin: auto;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--text);
  color: var(--ground);
}
.tag {
  padding: 1px 8px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 400;
  white-space: nowrap;
}
.tag:is(.added, .active, .open) {
  color: var(--rise);
}
.tag:is(.replaced, .live) {
  color: var(--accent);
}

.count {
  padding: 0 6px;
  border-radius: 12px;
  background: var(--onBrand);
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 600;
}
blockquote {
  margin: 0;
  padding: 8px 12px;
  border-left: 3px solid var(--accent);
  background: var(--tint);
}

/* Controls */

.tabs {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--hairline);
}
.tabs a {
  padding: 8px 12px;
  border-bottom: 3px solid transparent;
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--accent);
  color: var(--text);
  font-weight: 600;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

button,
input,
select {
  max-width: 100%;
  color: inherit;
  font: inherit;
  accent-color: var(--brand);
}
button,
select,
input:not([type='radio'], [type='checkbox']) {
  min-height: 40px;
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}
button {
  padding-inline: 16px;
  font-weight: 600;
  cursor: pointer;
}
button:is(:hover, :active) {
  background: var(--pressed);
}
button:is(.primary, .danger) {
  border-color: transparent;
  background: var(--brand);
  color: var(--onBrand);
}
button.danger {
  background: var(--danger);
}
button:is(.primary, .danger):is(:hover, :active) {
  background: var(--brandDeep);
}
button.link {
  min-height: 24px;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--link);
  font-weight: 400;
  text-decoration: underline;
}
button[aria-disabled='true'] {
  opacity: 0.6;
  cursor: progress;
}
input:is([type='radio'], [type='checkbox']) {
  width: 18px;
  height: 18px;
  margin: 0;
  flex: none;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
dialog .row > .field {
  flex-grow: 1;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}
.choices.many {
  display: block;
  columns: 20rem;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  break-inside: avoid;
}

/* Tables */

.table {
  position: relative;
  overflow: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 8px 12px;
  text-align: left;
  vertical-align: baseline;
}
thead th {
  color: var(--quiet);
  white-space: nowrap;
}
tbody tr {
  border-top: 1px solid var(--hairline);
}
tbody th {
  padding-block: 4px;
  background: var(--pressed);
}
.figure,
.actions {
  text-align: right;
}
.figure,
.actions,
.unbroken {
  white-space: nowrap;
}
.figure,
.runs {
  font-variant-numeric: tabular-nums;
}
.actions button + button {
  margin-left: 8px;
}
.runs {
  display: grid;
  grid-template-columns: repeat(6, max-content);
}
.runs > * {
  min-width: 5.4em;
}
.runs span {
  color: var(--quiet);
}

.dossiers {
  table-layout: fixed;
}
.dossiers :is(th, td) {
  padding: 4px 12px 4px 0;
  background: none;
}
.dossiers tr > :first-child {
  width: min(10rem, 28vw);
  color: var(--quiet);
  font-weight: 400;
}
.dossiers thead th {
  font-size: 1rem;
  white-space: normal;
}
.run-rows :is(th, td) {
  padding: 2px 8px 2px 0;
}
.run-rows {
  flex: none;
  overflow-x: auto;
}
.run-rows input {
  width: 100%;
  min-width: 4rem;
}
.run-rows thead th {
  white-space: normal;
}
.run-rows tr {
  border: 0;
}
.heading:has(.field) {
  align-items: end;
}

/* Import */

.drop {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border: 2px dashed var(--outline);
  border-radius: 8px;
}
.drop.large {
  flex-direction: column;
  padding: 72px 24px;
  text-align: center;
}
.drop.large b {
  font-size: 1.25rem;
}
.drop p {
  max-width: 32rem;
}
details .table {
  max-height: 70vh;
}
/* A floated legend is laid out as any other child. */
legend {
  float: left;
  padding: 0;
  font-weight: 600;
}
legend small {
  display: block;
  font-weight: 400;
}
.samples {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 0;
  list-style: none;
}
.samples li {
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--pressed);
  font:
    0.875rem/1.5 ui-monospace,
    monospace;
  overflow-wrap: anywhere;
}
.progress {
  display: flex;
  align-items: center;
  gap: 12px;
}
progress {
  width: 14rem;
  accent-color: var(--brand);
}

@media (max-width: 60rem) {
  header {
    justify-content: space-between;
  }
  header a {
    padding: 11px 8px;
  }
  header nav {
    order: 1;
    width: 100%;
  }
  .me {
    max-width: 40vw;
  }
  .bar > :first-child {
    flex-basis: 100%;
  }
}

.marked {
  background: var(--tint);
}
