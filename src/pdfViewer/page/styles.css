@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page stays transparent, so the app's background colour shows between the PDF's pages. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-width: none;
}

/* Links would navigate away from the viewer. Annotation appearances are drawn on the canvas. */
.annotationLayer {
  display: none;
}
