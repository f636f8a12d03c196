:root {
  color-scheme: light dark;
  background: var(--page);
  color: var(--text);
  accent-color: var(--action);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
dl,
dd,
blockquote,
figure {
  margin: 0;
}

body {
  overflow-wrap: break-word;
}

h1 {
  font-size: 24px;
}

h2 {
  font-size: 18px;
}

h3,
th {
  color: var(--caption);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

a {
  color: var(--action);
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

kbd {
  padding: 0 5px;
  border: 1px solid;
  border-radius: 4px;
  font:
    500 11px/16px system-ui,
    sans-serif;
  text-transform: capitalize;
}

blockquote {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--neutralTint);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.secondary {
  color: var(--secondary);
}

.caption {
  color: var(--secondary);
  font-size: 12px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.tight {
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}

.spread {
  justify-content: space-between;
}

.end {
  justify-content: flex-end;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 20px;
  align-items: start;
}

.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px var(--shadow);
}

.flush {
  padding: 0;
  overflow-x: auto;
}
