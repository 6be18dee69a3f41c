/* The app's theme, and the controls that several pages share. */
:root {
  --primary: #bf4a22;
  --primary-pressed: #a53e1b;
  --navigation: #0b1b2b;
  --on-navigation: #a9b6c4;
  --background: #f5f4f1;
  --surface: #fff;
  --text: #15202b;
  --text-secondary: #5c6773;
  --divider: #e4e2dd;
  --border: #d5d2cb;
  --selection: #1565c0;
  --radius: 12px;
  --control-height: 48px;
  --top-bar-height: 64px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Poppins,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
strong {
  font-weight: 600;
}
h1 {
  font-size: 28px;
  line-height: 1.3;
}
h2 {
  font-size: 18px;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--selection);
  outline-offset: 2px;
}
input {
  width: 100%;
  height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
input:focus-visible {
  outline-offset: -1px;
}
input::placeholder,
.secondary {
  color: var(--text-secondary);
}
.caption {
  font-size: 13px;
}
.icon {
  display: inline-flex;
  flex: none;
  width: 20px;
  height: 20px;
}
.icon svg {
  width: 100%;
  height: 100%;
  stroke-width: 1.75;
}
.button {
  display: inline-flex;
  flex: none;
  gap: 8px;
  align-items: center;
  justify-content: center;
  height: var(--control-height);
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  font-weight: 500;
  white-space: nowrap;
}
.button:hover {
  background: var(--background);
}
.button.primary {
  border: 0;
  background: var(--primary);
  color: #fff;
}
.button.primary:hover {
  background: var(--primary-pressed);
}
.badge {
  padding: 4px 12px;
  border-radius: 999px;
  background: #e4f3ea;
  color: #1e7a4c;
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: #fff3d6;
  color: #8a5a00;
  font-size: 14px;
}
.notice.error {
  background: #fdecee;
  color: #c81e36;
}
.segments {
  display: flex;
  padding: 4px;
  border-radius: var(--radius);
  background: #e9e7e2;
}
.segments a {
  flex: 1;
  border-radius: 9px;
  font-size: 14px;
  font-weight: 500;
  line-height: 40px;
  text-align: center;
}
.segments [aria-current='true'] {
  background: var(--surface);
  box-shadow: 0 1px 3px #15202b26;
}
.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  color: #fff;
  font-size: 18px;
  font-weight: 600;
  white-space: nowrap;
}
.brand img {
  width: 36px;
  height: 36px;
}
.brand span {
  color: var(--on-navigation);
  font-weight: 400;
}
.top-bar {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: space-between;
  height: var(--top-bar-height);
  padding: 0 24px;
  background: var(--navigation);
  color: var(--on-navigation);
  font-size: 14px;
}
.top-bar form {
  display: flex;
  gap: 16px;
  align-items: center;
  min-width: 0;
  white-space: nowrap;
}
.top-bar form span {
  overflow: hidden;
  text-overflow: ellipsis;
}
.top-bar button {
  display: flex;
  gap: 8px;
  align-items: center;
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: #fff;
}
.top-bar button:hover {
  background: #ffffff1a;
}
.top-bar :focus-visible {
  outline-color: #fff;
}
