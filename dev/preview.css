/* react-native-web does not implement the selectionColor prop of TextInput. */
input,
textarea {
  caret-color: #ffb52e;
}

/* It ignores thumbColor while a Switch is on, and draws a teal thumb. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
