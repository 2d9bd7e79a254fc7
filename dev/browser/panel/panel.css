/* The colours are the app's own; mountPanel sets them as variables. */
#simulator-panel {
  display: contents;
  color-scheme: light dark;
  color: var(--text);
  font:
    13px/18px MapText,
    system-ui,
    sans-serif;

  * {
    box-sizing: border-box;
    margin: 0;
  }
  :focus-visible,
  label:has(> :focus-visible):not(.field) {
    outline: 2px solid var(--tint);
    outline-offset: 1px;
  }
  h1,
  strong {
    font-family: MapTitle, system-ui, sans-serif;
    font-weight: normal;
  }
  h1 {
    padding: 0 4px;
    font-size: 18px;
    line-height: 28px;
  }
  aside {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 8px;
    width: 348px;
    overflow-y: auto;
  }
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 12px 14px;
    border-radius: 16px;
    background: var(--card);
  }

  .beside aside {
    height: var(--frame-height);
  }
  .drawer {
    position: fixed;
    inset: 0 auto 0 0;
    z-index: 10000;
    display: flex;
    align-items: center;
    pointer-events: none;
  }
  .drawer > * {
    pointer-events: auto;
  }
  .drawer aside {
    width: min(364px, 100vw - 24px);
    height: 100%;
    padding: 12px 8px;
    background: var(--grouped);
    box-shadow: 0 0 0 100vw var(--scrim);
  }
  .handle {
    width: 12px;
    height: 56px;
    padding: 0 7px 0 0;
    border: 0;
    border-radius: 0 12px 12px 0 / 0 5px 5px 0;
    background: var(--outline) content-box;
    opacity: 0.45;
    cursor: pointer;
  }
  .handle[aria-expanded='true'] {
    width: 24px;
    padding: 0;
    color: var(--text);
    font-size: 20px;
    background-color: var(--grouped);
    opacity: 1;
  }

  .row {
    display: flex;
    align-items: end;
    gap: 8px;
    min-width: 0;
  }
  .mail {
    align-items: center;
    min-height: 46px;
  }
  .setting {
    display: grid;
    grid-template-columns: 114px minmax(0, 1fr);
    align-items: center;
  }
  .field {
    display: grid;
    flex: 1;
    gap: 2px;
    color: var(--secondText);
    font-size: 12px;
    line-height: 16px;
    overflow-wrap: anywhere;
  }
  .field strong {
    color: var(--text);
    font-size: 14px;
    font-variant-numeric: tabular-nums;
  }
  .field .code {
    color: var(--tint);
    font-size: 24px;
    line-height: 28px;
    letter-spacing: 0.12em;
    user-select: all;
  }
  .check {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 6px;
    height: 32px;
    accent-color: var(--fill);
  }

  input:is([type='text'], [type='number']),
  select {
    width: 100%;
    min-width: 0;
    height: 32px;
    padding: 0 8px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: var(--card);
    color: var(--text);
    font: inherit;
    font-size: 13px;
  }
  ::placeholder {
    color: var(--secondText);
  }
  /* These stay in reach of the keyboard and the pointer, while their label is what shows. */
  input:is([type='radio'], [type='file']) {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }

  .button {
    position: relative;
    flex: none;
    padding: 7px 12px;
    border: 0;
    border-radius: 8px;
    background: var(--tintWash);
    color: var(--tint);
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }
  .button.main {
    background: var(--fill);
    color: var(--onFill);
  }
  .button:active {
    scale: 0.96;
  }
  .button:disabled {
    opacity: 0.45;
    pointer-events: none;
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 8px;
    background: var(--field);
  }
  .segments label {
    position: relative;
    flex: 1;
    padding: 5px 0;
    border-radius: 6px;
    color: var(--secondText);
    text-align: center;
  }
  .segments label:has(:checked) {
    background: var(--fill);
    color: var(--onFill);
  }

  /* Last and pinned, so that they show without moving the controls. */
  .notices {
    position: sticky;
    bottom: 0;
    display: grid;
    gap: 8px;
  }
  .notice {
    display: grid;
    padding: 10px 14px;
    border-radius: 12px;
    background: var(--warningWash);
    color: var(--warning);
  }
  button.notice {
    width: 100%;
    height: auto;
    justify-content: start;
    border: 0;
    font: inherit;
    text-align: start;
    cursor: pointer;
  }
  .problem {
    color: var(--danger);
    overflow-wrap: anywhere;
  }
}
