export function PriceListImportScreen() {
  return null;
}
