# `prices` maps a number of days before today to the price, in USD, that began on that day.

- slug: glowmart
  name: Glowmart
  isAffiliate: true
  listings:
    - product: calamere-citrus-cove-eau-de-toilette
      prices: { 90: "112.00", 69: "100.80", 57: "112.00", 42: "100.80", 33: "112.00" }
    - product: calamere-low-tide-eau-de-toilette
      prices: { 90: "88.00", 51: "79.20", 45: "88.00", 42: "74.80", 33: "88.00" }
    - product: calamere-sea-salt-texture-spray
      prices: { 90: "29.00", 81: "26.10", 75: "29.00", 51: "26.10", 45: "29.00" }
    - product: fenn-and-tarrow-green-clay-mask
      prices: { 90: "36.00", 81: "34.20", 75: "36.00", 69: "34.20", 57: "36.00" }
    - product: fenn-and-tarrow-rosehip-face-oil
      prices: { 90: "54.00", 81: "51.30", 75: "54.00", 69: "45.90", 57: "54.00" }
    - product: fenn-and-tarrow-rosemary-shampoo
      prices: { 90: "34.00", 81: "32.30", 75: "34.00", 69: "28.90", 57: "34.00" }
    - product: helomi-daily-veil-spf-50
      prices: { 90: "34.00", 81: "28.90", 75: "34.00", 51: "32.30", 45: "34.00" }
    - product: helomi-sun-stick-spf-40
      prices: { 90: "26.00", 81: "23.40", 75: "26.00", 69: "24.70", 57: "26.00" }
    - product: helomi-vitamin-c-glow-mist
      prices: { 90: "28.00", 81: "25.20", 75: "28.00", 42: "23.80", 33: "28.00" }
    - product: kelvane-amino-gel-cleanser
      prices: { 90: "22.00", 51: "19.80", 45: "22.00", 42: "20.90", 33: "22.00" }
    - product: kelvane-ceramide-barrier-cream
      prices: { 90: "28.00", 81: "26.60", 75: "28.00", 51: "26.60", 45: "28.00" }
    - product: kelvane-niacinamide-10-serum
      prices: { 90: "18.00", 51: "15.30", 45: "18.00", 42: "15.30", 33: "18.00", 3: "16.20" }
    - product: kelvane-retinal-0-1-night-serum
      prices: { 90: "46.00", 81: "39.10", 75: "46.00", 51: "39.10", 45: "46.00" }
    - product: noctave-amber-hour-parfum
      prices: { 90: "185.00", 81: "166.50", 75: "185.00", 51: "157.25", 45: "185.00" }
    - product: noctave-dusk-eyeshadow-palette
      prices: { 90: "68.00", 69: "57.80", 57: "68.00", 51: "61.20", 45: "68.00", 3: "51.00" }
    - product: noctave-ink-volume-mascara
      prices: { 90: "34.00", 81: "28.90", 75: "34.00", 69: "32.30", 57: "34.00" }
    - product: noctave-till-dawn-setting-mist
      prices: { 90: "38.00", 81: "34.20", 75: "38.00", 69: "32.30", 57: "38.00" }
    - product: noctave-velvet-lipstick
      prices: { 90: "42.00", 69: "35.70", 57: "42.00", 51: "37.80", 45: "42.00" }
    - product: ochrene-baked-bronzer
      prices: { 90: "38.00", 81: "34.20", 75: "38.00", 51: "34.20", 45: "38.00", 9: "30.40" }
    - product: ochrene-canyon-eye-palette
      prices: { 90: "52.00", 81: "49.40", 75: "52.00", 69: "44.20", 57: "52.00" }
    - product: ochrene-serum-concealer
      prices: { 90: "29.00", 81: "26.10", 75: "29.00", 51: "26.10", 45: "29.00" }
    - product: ochrene-soft-skin-foundation
      prices: { 90: "46.00", 81: "41.40", 75: "46.00", 69: "41.40", 57: "46.00" }
    - product: orvelie-iris-voile-eau-de-parfum
      prices: { 90: "152.00", 69: "136.80", 57: "152.00", 42: "144.40", 33: "152.00" }
    - product: orvelie-neroli-dore-eau-de-parfum
      prices: { 90: "168.00", 51: "142.80", 45: "168.00", 42: "151.20", 33: "168.00" }
    - product: orvelie-rose-minuit-eau-de-parfum
      soldOutDaysAgo: 3
      prices: { 90: "145.00", 69: "130.50", 57: "145.00" }
    - product: orvelie-satin-lipstick
      prices: { 90: "48.00", 81: "40.80", 75: "48.00", 69: "43.20", 57: "48.00" }
    - product: orvelie-voile-pressed-powder
      prices: { 90: "62.00", 81: "58.90", 75: "62.00", 69: "52.70", 57: "62.00" }
    - product: pomlo-big-flutter-mascara
      prices: { 90: "19.00", 81: "17.10", 75: "19.00", 42: "17.10", 33: "19.00" }
    - product: pomlo-butter-lip-balm
      prices: { 90: "16.00", 69: "14.40", 57: "16.00", 51: "13.60", 45: "16.00" }
    - product: pomlo-cheeky-blush-stick
      prices: { 90: "24.00", 69: "20.40", 57: "24.00", 51: "21.60", 45: "24.00" }
    - product: pomlo-dew-pot-highlighter
      prices: { 90: "22.00", 81: "20.90", 75: "22.00", 42: "20.90", 33: "22.00" }
    - product: pomlo-jelly-lip-oil
      prices: { 90: "20.00", 69: "18.00", 57: "20.00", 42: "19.00", 33: "20.00" }
    - product: strandel-air-lift-dry-shampoo
      prices: { 90: "28.00", 81: "26.60", 75: "28.00", 51: "23.80", 45: "28.00" }
    - product: strandel-bond-repair-shampoo
      prices: { 90: "32.00", 81: "28.80", 75: "32.00", 42: "28.80", 33: "32.00" }
    - product: strandel-heat-shield-primer
      prices: { 90: "30.00", 69: "28.50", 57: "30.00", 51: "27.00", 45: "30.00" }
    - product: strandel-mirror-hair-oil
      prices: { 90: "44.00", 51: "37.40", 45: "44.00", 42: "39.60", 33: "44.00" }
    - product: varrune-fig-archive-eau-de-parfum
      prices: { 90: "165.00", 81: "140.25", 75: "165.00", 42: "148.50", 33: "165.00" }
    - product: varrune-paper-musk-eau-de-parfum
      prices: { 90: "98.00", 81: "93.10", 75: "98.00", 42: "83.30", 33: "98.00" }
    - product: wrennas-curl-custard-styling-cream
      prices: { 90: "26.00", 51: "22.10", 45: "26.00", 42: "23.40", 33: "26.00" }
    - product: wrennas-good-slip-conditioner
      prices: { 90: "24.00", 69: "21.60", 57: "24.00", 51: "21.60", 45: "24.00" }
    - product: wrennas-honey-repair-mask
      prices: { 90: "32.00", 69: "28.80", 57: "32.00", 51: "28.80", 45: "32.00" }
    - product: yunsae-cloud-water-cream
      prices: { 90: "42.00", 69: "39.00", 57: "42.00", 42: "38.00", 33: "42.00", 9: "35.70" }
    - product: yunsae-green-tea-cleansing-oil
      prices: { 90: "29.00", 69: "27.55", 57: "29.00", 51: "27.55", 45: "29.00" }
    - product: yunsae-peach-glow-ampoule
      prices: { 90: "38.00", 69: "36.10", 57: "38.00", 51: "34.20", 45: "38.00" }
    - product: yunsae-plum-night-lip-mask
      prices: { 90: "22.00", 81: "20.90", 75: "22.00", 51: "20.90", 45: "22.00" }
    - product: yunsae-rice-milk-essence-toner
      prices: { 90: "32.00", 69: "30.40", 57: "32.00", 51: "27.20", 45: "32.00" }

- slug: vanity-hall
  name: Vanity Hall
  isAffiliate: true
  listings:
    - product: calamere-citrus-cove-eau-de-toilette
      prices: { 90: "119.00", 39: "101.15", 33: "119.00" }
    - product: calamere-low-tide-eau-de-toilette
      prices: { 90: "88.00", 39: "74.80", 33: "88.00" }
    - product: fenn-and-tarrow-green-clay-mask
      prices: { 90: "36.00", 54: "32.40", 48: "36.00" }
    - product: fenn-and-tarrow-rosehip-face-oil
      prices: { 90: "55.00", 54: "46.75", 48: "55.00" }
    - product: helomi-daily-veil-spf-50
      prices: { 90: "34.00", 6: "30.60" }
    - product: helomi-sun-stick-spf-40
      prices: { 90: "26.00" }
    - product: helomi-vitamin-c-glow-mist
      prices: { 90: "29.00" }
    - product: kelvane-amino-gel-cleanser
      prices: { 90: "23.00", 78: "20.70", 66: "23.00" }
    - product: kelvane-ceramide-barrier-cream
      prices: { 90: "28.00" }
    - product: kelvane-niacinamide-10-serum
      prices: { 90: "20.00", 78: "18.00", 66: "20.00" }
    - product: kelvane-retinal-0-1-night-serum
      prices: { 90: "48.00", 39: "43.20", 33: "48.00" }
    - product: noctave-amber-hour-parfum
      prices: { 90: "185.00", 39: "166.50", 33: "185.00" }
    - product: noctave-dusk-eyeshadow-palette
      prices: { 90: "68.00" }
    - product: noctave-ink-volume-mascara
      prices: { 90: "35.00" }
    - product: noctave-till-dawn-setting-mist
      prices: { 90: "39.00", 39: "35.10", 33: "39.00" }
    - product: noctave-velvet-lipstick
      prices: { 90: "44.00" }
    - product: ochrene-baked-bronzer
      prices: { 90: "39.00" }
    - product: ochrene-canyon-eye-palette
      prices: { 90: "53.00", 78: "47.70", 66: "53.00" }
    - product: ochrene-serum-concealer
      prices: { 90: "29.00" }
    - product: ochrene-soft-skin-foundation
      prices: { 90: "46.00" }
    - product: orvelie-iris-voile-eau-de-parfum
      prices: { 90: "159.00", 39: "143.10", 33: "159.00", 6: "133.76" }
    - product: orvelie-neroli-dore-eau-de-parfum
      prices: { 90: "172.00", 78: "154.80", 66: "172.00" }
    - product: orvelie-rose-minuit-eau-de-parfum
      prices: { 90: "145.00", 39: "137.75", 33: "145.00" }
    - product: orvelie-rose-minuit-eau-de-parfum
      size: 10 ml
      prices: { 90: "48.00" }
    - product: orvelie-satin-lipstick
      prices: { 90: "49.00", 39: "41.65", 33: "49.00" }
    - product: orvelie-voile-pressed-powder
      prices: { 90: "62.00" }
    - product: pomlo-big-flutter-mascara
      prices: { 90: "19.00", 78: "17.10", 66: "19.00" }
    - product: pomlo-butter-lip-balm
      prices: { 90: "17.00", 78: "14.45", 66: "17.00" }
    - product: pomlo-cheeky-blush-stick
      prices: { 90: "26.00", 39: "23.40", 33: "26.00" }
    - product: pomlo-dew-pot-highlighter
      prices: { 90: "24.00", 78: "20.40", 66: "24.00" }
    - product: pomlo-jelly-lip-oil
      prices: { 90: "21.00", 54: "18.90", 48: "21.00" }
    - product: strandel-air-lift-dry-shampoo
      prices: { 90: "29.00", 78: "24.65", 66: "29.00" }
    - product: strandel-bond-repair-shampoo
      prices: { 90: "32.00" }
    - product: strandel-heat-shield-primer
      prices: { 90: "31.00", 78: "27.90", 66: "31.00" }
    - product: strandel-mirror-hair-oil
      prices: { 90: "44.00" }
    - product: varrune-cedar-smoke-eau-de-parfum
      soldOutDaysAgo: 6
      prices: { 90: "210.00", 54: "189.00", 48: "210.00" }
    - product: varrune-fig-archive-eau-de-parfum
      prices: { 90: "172.00", 54: "146.20", 48: "172.00", 15: "151.80" }
    - product: varrune-paper-musk-eau-de-parfum
      prices: { 90: "98.00" }
    - product: yunsae-cloud-water-cream
      prices: { 90: "42.00", 6: "40.00" }
    - product: yunsae-green-tea-cleansing-oil
      prices: { 90: "31.00" }
    - product: yunsae-peach-glow-ampoule
      prices: { 90: "39.00" }
    - product: yunsae-plum-night-lip-mask
      prices: { 90: "23.00" }
    - product: yunsae-rice-milk-essence-toner
      prices: { 90: "33.00", 39: "29.70", 33: "33.00" }

- slug: marlows
  name: Marlow's
  isAffiliate: false
  listings:
    - product: calamere-citrus-cove-eau-de-toilette
      prices: { 90: "116.00", 48: "104.40", 36: "116.00" }
    - product: calamere-low-tide-eau-de-toilette
      prices: { 90: "92.00", 24: "82.80", 18: "92.00" }
    - product: calamere-sea-salt-texture-spray
      prices: { 90: "30.00", 72: "27.00", 63: "30.00" }
    - product: fenn-and-tarrow-green-clay-mask
      prices: { 90: "38.00", 72: "32.30", 63: "38.00" }
    - product: fenn-and-tarrow-rosehip-face-oil
      prices: { 90: "54.00", 24: "48.60", 18: "54.00" }
    - product: fenn-and-tarrow-rosemary-shampoo
      prices: { 90: "34.00", 24: "28.90", 18: "34.00" }
    - product: helomi-daily-veil-spf-50
      prices: { 90: "35.00" }
    - product: helomi-sun-stick-spf-40
      prices: { 90: "27.00", 24: "24.30", 18: "27.00" }
    - product: helomi-vitamin-c-glow-mist
      prices: { 90: "30.00", 48: "25.50", 36: "30.00" }
    - product: noctave-amber-hour-parfum
      prices: { 90: "192.00" }
    - product: noctave-dusk-eyeshadow-palette
      prices: { 90: "68.00", 48: "61.20", 36: "68.00" }
    - product: noctave-ink-volume-mascara
      prices: { 90: "34.00", 72: "30.60", 63: "34.00" }
    - product: noctave-till-dawn-setting-mist
      prices: { 90: "40.00" }
    - product: noctave-velvet-lipstick
      prices: { 90: "44.00" }
    - product: ochrene-baked-bronzer
      prices: { 90: "40.00", 72: "34.00", 63: "40.00" }
    - product: ochrene-canyon-eye-palette
      prices: { 90: "52.00" }
    - product: ochrene-serum-concealer
      prices: { 90: "29.00", 24: "24.65", 18: "29.00" }
    - product: ochrene-soft-skin-foundation
      prices: { 90: "48.00", 72: "40.80", 63: "48.00" }
    - product: orvelie-iris-voile-eau-de-parfum
      prices: { 90: "152.00" }
    - product: orvelie-neroli-dore-eau-de-parfum
      prices: { 90: "172.00", 24: "146.20", 18: "172.00" }
    - product: orvelie-rose-minuit-eau-de-parfum
      prices: { 90: "149.00" }
    - product: orvelie-satin-lipstick
      prices: { 90: "49.00", 24: "44.10", 18: "49.00" }
    - product: orvelie-voile-pressed-powder
      prices: { 90: "64.00" }
    - product: strandel-air-lift-dry-shampoo
      prices: { 90: "29.00", 24: "24.65", 18: "29.00", 3: "23.80" }
    - product: strandel-bond-repair-shampoo
      prices: { 90: "33.00", 72: "29.70", 63: "33.00" }
    - product: strandel-heat-shield-primer
      prices: { 90: "31.00" }
    - product: strandel-mirror-hair-oil
      prices: { 90: "45.00", 72: "38.25", 63: "45.00" }
    - product: wrennas-curl-custard-styling-cream
      prices: { 90: "26.00", 48: "23.40", 36: "26.00", 12: "20.80" }
    - product: wrennas-good-slip-conditioner
      prices: { 90: "26.00", 72: "23.40", 63: "26.00" }
    - product: wrennas-honey-repair-mask
      prices: { 90: "34.00", 48: "30.60", 36: "34.00" }

- slug: corner-apothecary
  name: Corner Apothecary
  isAffiliate: true
  feedEndedDaysAgo: 6
  listings:
    - product: fenn-and-tarrow-green-clay-mask
      prices: { 90: "36.00" }
    - product: fenn-and-tarrow-oat-cleansing-balm
      prices: { 90: "44.00", 60: "39.60", 45: "44.00" }
    - product: fenn-and-tarrow-rosehip-face-oil
      prices: { 90: "56.00" }
    - product: kelvane-ceramide-barrier-cream
      prices: { 90: "29.00" }
    - product: yunsae-cloud-water-cream
      prices: { 90: "42.00" }
