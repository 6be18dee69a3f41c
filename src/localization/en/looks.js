export default {
  title: 'Choose a look',
  subtitle: 'Sets the tiles, paint and finishes.',
  applied: name => `${name} applied. Undo puts things back.`,
  presets: {
    spa: {
      name: 'Spa',
      description: 'Sage gloss, limestone, oak and brushed nickel',
    },
    hotel: {
      name: 'Boutique hotel',
      description: 'Calacatta marble, walnut and brushed brass',
    },
    townhouse: {
      name: 'Townhouse',
      description: 'White metro, slate, navy and chrome',
    },
    botanical: {
      name: 'Botanical',
      description: 'Emerald glaze, terrazzo, oak and brushed brass',
    },
    loft: {
      name: 'Loft',
      description: 'Concrete, herringbone oak and matt black',
    },
    riad: {
      name: 'Riad',
      description: 'Blush zellige, terracotta, walnut and brass',
    },
  },
};
