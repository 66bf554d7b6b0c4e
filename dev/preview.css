.preview,
.preview-phone {
  display: flex;
  flex: 1;
  min-width: 0;
  -webkit-font-smoothing: antialiased;
}

.preview-phone {
  flex-direction: column;
  overflow: hidden;
  background: var(--palette-background);
  /* A phone selects no text during a drag and draws no focus ring on an input. */
  user-select: none;
}

.preview-phone :is(input, textarea) {
  outline: none;
  resize: none;
  resize: none;
}

.preview-panel {
  display: none;
}

@media (min-width: 1100px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: var(--palette-track);
  }

  .preview-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 24px);
    padding-top: 16px;
    border-radius: 28px;
    box-shadow: 0 0 0 8px #1b1a18;
  }

  .preview-panel {
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 220px;
    color: var(--palette-foreground);
    font: 14px Manrope_600SemiBold;
  }

  .preview-panel h1 {
    font: 20px Manrope_700Bold;
  }

  .preview-panel :is(h2, p) {
    margin-top: 12px;
    color: var(--palette-muted);
    font-size: 12.5px;
  }

  .preview-panel :is(a, button, label) {
    display: flex;
    gap: 8px;
    padding: 10px 16px;
    border-radius: 20px;
    background: var(--palette-surface);
    cursor: pointer;
  }
}
