@font-face {
  font-family: Lexend;
  font-weight: 400;
  src: url('Lexend_400Regular.ttf');
}
@font-face {
  font-family: Lexend;
  font-weight: 600;
  src: url('Lexend_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f3f5fb;
  --surface: #fff;
  --border: #e3e8f2;
  --text: #0f172a;
  --secondary: #566074;
  --primary: #005ab4;
  --on-primary: #fff;
  --danger: #c62828;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #020617;
    --surface: #131c31;
    --border: #26324a;
    --text: #f8fafc;
    --secondary: #9aa8bf;
    --primary: #60a5fa;
    --on-primary: #04142b;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Lexend,
    sans-serif;
}
header {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 48px 16px 72px;
  background: linear-gradient(135deg, #1e3063, #004a9a, #1e54b8);
  color: #fff;
  font-size: 28px;
  font-weight: 600;
}
main {
  width: min(440px, 100% - 32px);
  margin: -40px auto 32px;
  padding: 24px 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
h1 {
  margin: 0 0 8px;
  font-size: 22px;
  font-weight: 600;
}
p {
  margin: 8px 0 0;
  color: var(--secondary);
}
label {
  display: block;
  margin: 16px 0 6px;
  color: var(--secondary);
  font-size: 13px;
}
input,
button,
.button {
  width: 100%;
  font: inherit;
  font-size: 16px;
}
input {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
}
input:focus {
  outline: 2px solid var(--primary);
}
button,
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin-top: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.hint {
  font-size: 13px;
}
.error {
  color: var(--danger);
}
.danger {
  background: var(--danger);
}
