// Browsers make room for the keyboard themselves.
export { Fragment as KeyboardRoot } from "react";
export { ScrollView as KeyboardScrollView, View as KeyboardAvoider } from "react-native";
