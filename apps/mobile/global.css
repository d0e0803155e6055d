@tailwind base;
@tailwind components;
@tailwind utilities;

/* Otherwise a Japanese line may start with a small kana or a long vowel mark. */
body {
  line-break: strict;
}

.text-center {
  text-wrap-style: balance;
}
