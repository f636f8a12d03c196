@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#app {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A native text field has no focus ring and shrinks as far as its row needs. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* On a phone, a word that is wider than its box breaks. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
}

/* Under display: none a list measures no height, and so mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone spends nothing on the views of a covered screen, or of another tab. */
#app [aria-hidden='true'][style*='display: none'],
#app [style*='z-index: -1'] {
  content-visibility: hidden;
}

#system-bars {
  color: white;
  font: 600 12px/20px system-ui;
  display: contents;
}

#system-bars::before,
#system-bars::after {
  position: fixed;
  z-index: 99999;
  pointer-events: none;
  mix-blend-mode: difference;
}

#system-bars::before {
  content: attr(data-time);
  top: 0;
  left: 36px;
}

@media (height > 700px) {
  #system-bars {
    font: 600 15px/47px system-ui;
  }

  #system-bars::after {
    content: '';
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: white;
  }
}

/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}
