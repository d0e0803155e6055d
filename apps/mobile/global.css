@tailwind base;
@tailwind components;
@tailwind utilities;

.text-center {
  text-wrap-style: balance;
}
