/* react-native-web does not implement the selectionColor prop of TextInput. */
input,
textarea {
  caret-color: #ffb52e;
}
