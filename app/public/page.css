/* What shows before the script runs, and the focus ring. The colours are those of src/ui/theme.ts. */
html {
  --focus: #1f4fd8;
  background: #ffffff;
}

@media (prefers-color-scheme: dark) {
  html {
    --focus: #93b1ff;
    background: #0d1326;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}
