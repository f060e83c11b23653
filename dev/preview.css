body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* The panel lies under the app's frame and stays reachable while a sheet is open. */
#panel {
  z-index: 10000;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 14px;
  box-sizing: border-box;
  height: var(--panel-height);
  padding: 8px 12px;
  overflow: auto;
  background: #20262e;
  color: #fff;
  font: 12px system-ui;
}

#panel select {
  margin-left: 6px;
}

#panel pre {
  width: 100%;
  margin: 0;
  white-space: pre-wrap;
}

:root {
  --panel-height: 76px;
}

/* Sheets are fixed to the window, so they must end above the panel. */
body [aria-modal] {
  bottom: var(--panel-height);
}

/* At a device's size the app fills the window. Adding #panel to the address shows the panel. */
@media (pointer: coarse), (max-width: 699px) {
  :root:not(:has(#panel:target)) {
    --panel-height: 0px;
  }

  #panel:not(:target) {
    position: fixed;
    top: 100%;
  }
}
