html,
body {
  margin: 0;
  background: transparent;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
  scrollbar-width: none;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 12px;
}

/* The text layer serves screen readers; a double tap zooms. */
.textLayer {
  -webkit-user-select: none;
  user-select: none;
}
