:root {
  color-scheme: light dark;
  --background: #f6f5f1;
  --text: #1a2329;
  --notice: #e1edf8;
  --border: #707c85;
  --accent: #17507e;
  --danger: #9a1b2b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #111619;
    --text: #edf0f2;
    --notice: #1a3347;
    --border: #83919b;
    --accent: #93c5f2;
    --danger: #ff9088;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.5rem 1.25rem;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: var(--accent);
  font-weight: 700;
}

h1 {
  margin: 1rem 0;
  font-size: clamp(1.25rem, 6.5vw, 2rem);
  line-height: 1.2;
}

h2 {
  margin: 1.75rem 0 0.25rem;
  font-size: 1.125rem;
}

p {
  margin: 0 0 1rem;
}

a {
  color: var(--accent);
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 0.5rem;
  background: var(--notice);
}

form {
  margin: 1.5rem 0;
}

label {
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 3rem;
  margin-top: 0.25rem;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.5rem;
  font: inherit;
}

button {
  border: 0;
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.destructive {
  background: var(--danger);
}

#error {
  margin: 0.5rem 0;
  color: var(--danger);
}

footer {
  margin-top: 2rem;
  padding-top: 0.5rem;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

nav a,
.action {
  display: inline-block;
  margin-right: 1.25rem;
  line-height: 2.75rem;
}

nav a[aria-current='true'] {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
