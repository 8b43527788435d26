* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  padding: 0 16px;
  background:
    radial-gradient(circle at 0 0, var(--glow-top), transparent 50%),
    radial-gradient(circle at 100% 100%, var(--glow-bottom), transparent 45%), var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
}

body > * {
  width: 100%;
  max-width: var(--page-width, 480px);
  margin-inline: auto;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.0625rem;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row-spread {
  flex-wrap: wrap;
  justify-content: space-between;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -0.27em;
}

.logo {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  color: var(--wordmark);
  font-size: 23px;
  font-weight: 800;
}

.page-header {
  min-height: 60px;
  padding-inline: 4px;
}
.page-footer {
  gap: 0 12px;
  padding: 12px 4px 4px;
}
.page-footer a {
  padding-block: 15px;
  font-weight: 700;
  text-decoration: none;
}

@media print {
  body {
    background: none;
    print-color-adjust: exact;
  }
  .button,
  .page-header,
  .page-footer {
    display: none !important;
  }
}
