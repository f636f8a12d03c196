export default {
  '*.{ts,tsx,js}': ['eslint --fix', 'prettier --write'],
  '*.{json,md,yaml,css,html}': 'prettier --write',
};
