:root {
  --background: #fbf7f4;
  --surface: #ffffff;
  --surface-variant: #f3ece7;
  --text-primary: #241619;
  --text-secondary: #6f5f62;
  --border: #e9dfd9;
  --primary: #a3234c;
  --on-primary: #ffffff;
  --primary-container: #fbe6ec;
  --organic: #1f6b4a;
  --organic-container: #e2f1e8;
  --sponsored: #7a4b00;
  --sponsored-container: #fcebc8;
  --danger: #b3261e;
  /* Retailers photograph products on white, whatever the theme. */
  --photo-background: #ffffff;
  --title-font: "Fraunces Variable", Georgia, serif;
  --body-font: "DM Sans Variable", system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #161113;
    --surface: #211a1d;
    --surface-variant: #2c2327;
    --text-primary: #f6eeea;
    --text-secondary: #b3a3a6;
    --border: #3a2f33;
    --primary: #f58fae;
    --on-primary: #2a0c16;
    --primary-container: #43202c;
    --organic: #86d6ae;
    --organic-container: #173326;
    --sponsored: #f3c877;
    --sponsored-container: #3d2e10;
    --danger: #f2938c;
  }
}

/* Ionicons (see icons/LICENSE), drawn as masks so that they take the text color. */
.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  background: currentColor;
  mask: center / contain no-repeat;
}
.icon-alert {
  mask-image: url("icons/alert-circle.svg");
}
.icon-checkmark {
  mask-image: url("icons/checkmark-circle.svg");
}
.icon-megaphone {
  mask-image: url("icons/megaphone.svg");
}
.icon-person {
  mask-image: url("icons/person.svg");
}
.icon-play {
  mask-image: url("icons/play.svg");
}
.icon-sparkles {
  mask-image: url("icons/sparkles-outline.svg");
}
.icon-youtube {
  mask-image: url("icons/logo-youtube.svg");
}
