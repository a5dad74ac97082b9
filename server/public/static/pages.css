:root {
  color-scheme: light dark;
  --accent: #c2255c;
  --on-accent: #ffffff;
  --accent-background: #fbeaf0;
  --text: #111111;
  --text-secondary: #636363;
  --page-background: #f7f7f7;
  --card-background: #ffffff;
  --control-background: #ededed;
  --divider: #d9d9d9;
  --warning: #8a5200;
  --warning-background: #fdf0d5;
  --danger: #c92a2a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #fb7299;
    --on-accent: #101010;
    --accent-background: #38232a;
    --text: #ffffff;
    --text-secondary: #aaaaaa;
    --page-background: #101010;
    --card-background: #1c1c1c;
    --control-background: #2a2a2a;
    --divider: #333333;
    --warning: #f2c066;
    --warning-background: #382d18;
    --danger: #ff8787;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  background: var(--page-background);
  color: var(--text);
  font:
    1rem/1.65 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(ko) {
  word-break: keep-all;
}

a {
  color: var(--accent);
}

a:active,
button:active {
  opacity: 0.65;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  margin-bottom: 0.25rem;
  font-size: 1.125rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.75rem 1.25rem;
  line-height: 1.3;
}

.brand img {
  border-radius: 10px;
}

.brand strong {
  font-size: 1.125rem;
}

main {
  overflow: hidden;
  background: var(--card-background);
}

@media (min-width: 44rem) {
  main {
    border-radius: 18px;
  }
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  margin-bottom: -18px;
  object-fit: cover;
  background: var(--control-background);
}

.content {
  position: relative;
  display: grid;
  gap: 1.25rem;
  padding: 1.5rem 1.25rem 2rem;
  border-radius: 18px 18px 0 0;
  background: var(--card-background);
}

.centered {
  justify-items: center;
  padding-block: 3rem 4rem;
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.japanese-name {
  color: var(--accent);
  font-size: 1.125rem;
}

.summary {
  margin-top: 0.25rem;
  color: var(--text-secondary);
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: var(--warning-background);
  color: var(--warning);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 3.25rem;
  padding: 0.5rem 1.5rem;
  border: 0;
  border-radius: 1.625rem;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.destructive {
  background: var(--danger);
}

.news-item + .news-item {
  margin-top: 0.75rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--divider);
}

.spot-link {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  margin-top: 0.5rem;
  padding-right: 0.875rem;
  overflow: hidden;
  border-radius: 12px;
  background: var(--page-background);
  color: inherit;
  line-height: 1.35;
  text-decoration: none;
}

.spot-link img {
  flex: none;
  align-self: stretch;
  width: 6.5rem;
  min-height: 5rem;
  object-fit: cover;
}

.spot-link .japanese-name {
  font-size: 0.875rem;
}

.stops {
  padding: 0;
  list-style: none;
}

.stops li {
  position: relative;
}

.stops li::after {
  content: counter(list-item);
  position: absolute;
  top: 0;
  left: 0;
  min-width: 1.625rem;
  border-radius: 12px 0;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
}

form {
  display: grid;
  gap: 0.5rem;
}

label {
  font-weight: 600;
}

input {
  min-height: 3.25rem;
  padding: 0 1rem;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--card-background);
  color: inherit;
  font: inherit;
}

form .button {
  margin-top: 0.75rem;
}

.field-error {
  color: var(--danger);
}

footer {
  padding: 1rem 0.5rem 2rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a {
  display: grid;
  place-items: center;
  min-height: 2.75rem;
  padding: 0 0.875rem;
  border-radius: 1.375rem;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

nav a[hreflang] {
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: var(--accent-background);
  color: var(--accent);
  font-weight: 600;
}
