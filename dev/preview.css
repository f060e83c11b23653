body {
  margin: 0;
}

#app {
  display: flex;
  height: 100dvh;
  overflow: clip;
  -webkit-tap-highlight-color: transparent;
}

/* The panel lies below the app's frame and stays reachable while a sheet is open. */
#panel {
  position: relative;
  z-index: 10000;
  display: grid;
  gap: 8px;
  padding: 16px;
  background: #20262e;
  color: #fff;
  font: 14px system-ui;
}

#panel h1 {
  margin: 0;
  font-size: 16px;
}

#panel label {
  display: grid;
  grid-template-columns: 130px minmax(0, 220px);
}

#panel pre {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
