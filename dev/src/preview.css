/* react-native-web ignores thumbColor on a switch that is on. Phones do not load this file. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
