import parts from './parts';

const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;

const UPRIGHT_CATEGORIES = ['tile', 'mirror', 'radiator'];

export default {
  title: 'Catalogue',
  allCategories: 'All',
  searchPlaceholder: 'Search name, code or supplier',
  noMatchesTitle: 'No matching products',
  noMatchesMessage:
    'Check the spelling, use fewer words or try another category.',
  searchAllCategories: 'Search all categories',
  formatCardSize: ({category, widthMm, depthMm, heightMm}) =>
    `${widthMm}×${UPRIGHT_CATEGORIES.includes(category) ? heightMm : depthMm}`,
  formatFullSize: product =>
    product.category === 'tile'
      ? `${product.widthMm} × ${product.heightMm} mm`
      : parts.formatSize(product),
  formatPriceUnit: unit => (unit === 'each' ? '' : `/${unit}`),
  formatSource: ({code, supplier, clientModifiedAt}) =>
    [code, supplier].filter(Boolean).join(' · ') ||
    (clientModifiedAt === 0 ? 'Generic shape' : 'No code'),
  formatMoreProjects: count => `And ${formatCount(count, 'more project')}.`,
  add: 'Add',
  addProduct: 'Add product',
  importPriceList: 'Import a price list',

  overview: {
    title: 'Your products',
    subtitle: 'Tap a product to edit it.',
    emptyMessage:
      'The generic shapes are ready to design with. Tap one to give it your price, or add the products that you sell.',
    ownCount: 'Products',
    unpricedCount: 'Without a price',
    suppliers: 'Suppliers',
    formatNumber: count => count.toLocaleString('en-GB'),
    formatProductCount: count => formatCount(count, 'product'),
    importMessage:
      'Bring in a supplier’s whole range from a CSV or Excel file, or update last year’s prices.',
  },

  form: {
    newTitle: 'New product',
    name: 'Name',
    code: 'Code',
    supplier: 'Supplier',
    category: 'Category',
    shape: 'Shape',
    tileLook: 'Look',
    width: 'Width',
    depth: 'Depth',
    height: 'Height',
    thickness: 'Thickness',
    tilesPerBox: 'Tiles per box',
    tilesPerBoxHint:
      'Leave empty for loose tiles. For sheet flooring or wall panels, also price per m² and give a side of 2000 mm or more.',
    price: 'Price before tax',
    priceUnit: 'Priced per',
    units: {each: 'Item', 'm²': 'm²', box: 'Box'},
    tileUnit: 'Tile',
    boxPriceHint: price => `Quoted and ordered by the box, at ${price}.`,
    costPrice: 'Cost price',
    showCostPrice: 'Show cost price',
    hideCostPrice: 'Hide cost price',
    costPriceHint: 'Shown only on supplier orders.',
    marginHint: marginPct =>
      `Margin ${marginPct}%. Shown only on supplier orders.`,
    colour: 'Colour',
    standardColour: 'Standard',
    colourCodePlaceholder: 'Any other colour, like #9DB3A0',
    colourCode: 'Colour code',
    colourNames: {
      white: 'White',
      cream: 'Cream',
      stone: 'Stone',
      grey: 'Grey',
      charcoal: 'Charcoal',
      sage: 'Sage',
      navy: 'Navy',
      blush: 'Blush',
      terracotta: 'Terracotta',
    },
    photo: 'Photo',
    tilePhotoHint: 'Photograph one whole tile, straight on and edge to edge.',
    takePhoto: 'Camera',
    choosePhoto: 'Library',
    removePhoto: 'Remove photo',
    save: 'Save product',
    saved: name => `${name} saved`,
    copyName: name => `${name} (copy)`,
    reset: 'Reset',
    errors: {
      nameRequired: 'Give the product a name.',
      codeTaken: name => `${name} already has this code and supplier.`,
      tilesPerBoxRequired:
        'Enter the tiles per box, or price it per tile or m².',
      colourCode: 'Use six digits or letters A to F, like #9DB3A0.',
      photoNotSaved:
        'The photo couldn’t be saved. Free some space on this device and try again.',
    },
    photoErrors: {
      permission: 'Plumbline isn’t allowed to use the camera or your photos.',
      camera_unavailable:
        'This device has no camera. Choose a photo from the library.',
      others: 'That photo couldn’t be opened. Try another one.',
    },
    openSettings: 'Open device settings',
  },

  deletion: {
    title: name => `Delete ${name}?`,
    message: 'It will be removed from the catalogue on all your devices.',
    resetTitle: name => `Reset ${name}?`,
    resetMessage:
      'It goes back to the generic shape, without your price, code or supplier.',
    blockedTitle: name => `${name} is still in use`,
    blockedMessage: count =>
      `Remove or swap it in ${count === 1 ? 'this project' : `these ${count} projects`} first.`,
  },

  sizeConflicts: {
    title: 'The new size doesn’t fit everywhere',
    message: name =>
      `${name} will be outlined red in these plans until it is moved or swapped, and they can’t be finalised before then.`,
    confirm: 'Save anyway',
  },
};
