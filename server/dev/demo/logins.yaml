# Saves and follows are listed newest first.

- email: free@dewly.test
  description: Free, 4 saves
  subscription: none
  saves:
    - helomi-daily-veil-spf-50
    - orvelie-rose-minuit-eau-de-parfum
    - wrennas-curl-custard-styling-cream
    - fenn-and-tarrow-rosemary-shampoo
  follows: []

- email: full@dewly.test
  description: Free, at the limit of 10 saves
  subscription: none
  saves:
    - noctave-dusk-eyeshadow-palette
    - fenn-and-tarrow-rosehip-face-oil
    - orvelie-iris-voile-eau-de-parfum
    - ochrene-soft-skin-foundation
    - yunsae-rice-milk-essence-toner
    - wrennas-honey-repair-mask
    - noctave-velvet-lipstick
    - varrune-paper-musk-eau-de-parfum
    - pomlo-cheeky-blush-stick
    - strandel-air-lift-dry-shampoo
  follows: []

- email: pro@dewly.test
  description: Pro, 12 saves, 5 follows
  subscription: active
  saves:
    - yunsae-cloud-water-cream
    - helomi-daily-veil-spf-50
    - orvelie-rose-minuit-eau-de-parfum
    - fenn-and-tarrow-rosemary-shampoo
    - noctave-velvet-lipstick
    - pomlo-jelly-lip-oil
    - ochrene-baked-bronzer
    - varrune-fig-archive-eau-de-parfum
    - kelvane-ceramide-barrier-cream
    - noctave-dusk-eyeshadow-palette
    - wrennas-good-slip-conditioner
    - yunsae-plum-night-lip-mask
  follows:
    - priya-after-five
    - amara-in-bloom
    - desmond-does-skin
    - zuris-wash-day
    - jun-decants

- email: lapsed@dewly.test
  description: Expired Pro, 15 saves, 3 follows
  subscription: expired
  saves:
    - ochrene-baked-bronzer
    - orvelie-iris-voile-eau-de-parfum
    - fenn-and-tarrow-rosehip-face-oil
    - orvelie-satin-lipstick
    - kelvane-niacinamide-10-serum
    - noctave-amber-hour-parfum
    - helomi-sun-stick-spf-40
    - noctave-ink-volume-mascara
    - ochrene-serum-concealer
    - calamere-sea-salt-texture-spray
    - ochrene-canyon-eye-palette
    - yunsae-peach-glow-ampoule
    - varrune-cedar-smoke-eau-de-parfum
    - fenn-and-tarrow-oat-cleansing-balm
    - calamere-citrus-cove-eau-de-toilette
  follows:
    - lucia-luminosa
    - noor-on-notes
    - margit-at-sixty
