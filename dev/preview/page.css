:root {
  color-scheme: dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  margin: 16px;
  background: #2a2b30;
  color: #9ba1ac;
  font:
    13px system-ui,
    sans-serif;
}
#phone {
  width: 390px;
  height: 844px;
  max-height: calc(100dvh - 32px);
  border: 0;
  border-radius: 24px;
  background: #000;
}
#panel {
  display: grid;
  gap: 8px;
  width: 300px;
}
#panel h1 {
  margin: 0;
  color: #f3f4f6;
  font-size: 16px;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#panel select,
#panel button {
  flex: none;
  width: 150px;
  padding: 6px;
  border: 0;
  border-radius: 8px;
  background: #16181c;
  color: #f3f4f6;
}
@media (max-width: 500px) {
  body {
    margin: 0;
  }
  #phone {
    min-width: 100vw;
    max-width: 100vw;
    min-height: 100dvh;
    border-radius: 0;
  }
}
