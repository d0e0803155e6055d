// On a phone, a keyboard's space bar presses every control by itself.
