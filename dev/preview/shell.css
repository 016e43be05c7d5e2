body {
  margin: 0;
  background: #d9d5c8;
  color: #1b2622;
  font:
    14px/1.5 system-ui,
    sans-serif;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 24px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 64px);
  border: 8px solid #16302a;
  border-radius: 36px;
  background: #f7f3e9;
}

aside {
  display: grid;
  gap: 8px;
  width: 300px;
}

h2 {
  margin: 12px 0 0;
  font-size: 15px;
}

ul {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

li {
  display: grid;
  gap: 2px;
}

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #fffdf8;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

button strong {
  display: block;
}
