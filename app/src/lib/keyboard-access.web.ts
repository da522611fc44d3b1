import "./focus-ring.css";

const CHOICES = "[role=radio], [role=checkbox], [role=switch], [role=tab]";

// react-native-web lets Space press buttons only. On anything else it would scroll the page.
document.addEventListener("keydown", (event) => {
  if (event.key !== " " || !(event.target instanceof HTMLElement) || !event.target.matches(CHOICES)) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
});
