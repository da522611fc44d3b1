export default {
  printWidth: 120,
  plugins: ["@trivago/prettier-plugin-sort-imports"],
  importOrder: ["^node:", "^react", "<THIRD_PARTY_MODULES>", "^@peer-rental/", "^@/", "^[./]"],
  importOrderSeparation: true,
  importOrderSortSpecifiers: true,
};
