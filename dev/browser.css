/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a switch keeps its `thumbColor` while it is on. */
div:has(+ input[role="switch"]:checked) {
  background-color: white !important;
}
