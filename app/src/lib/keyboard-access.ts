// A phone's own system works controls from a hardware keyboard. The web twin makes up for react-native-web.
export {};
