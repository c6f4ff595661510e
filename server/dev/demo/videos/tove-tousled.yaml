- id: demo-tov-01
  title: Air-dried waves for lazy people
  age: { days: 3, hours: 8 }
  scene: "14"
  description: |-
    I own a hairdryer. I think. Anyway, here's what I do instead.

- id: demo-tov-02
  title: I tried a proper blowout
  age: { days: 12, hours: 3 }
  scene: "07"
  hasPaidPromotion: true
  description: |-
    Strandel bet that even I could do it. My arms still hurt.

    Everything I used: https://links.example/tove/blowout

- id: demo-tov-03
  title: Day four hair, rescued
  age: { days: 22, hours: 0 }
  scene: "07"
  description: |-
    No talking today, I've lost my voice. Follow along:

    0:00 The situation
    1:25 Strandel Air Lift Dry Shampoo the night before does the work while I sleep.
    4:05 Calamere Sea Salt Texture Spray makes a messy bun look like a decision.
    6:50 Calamere Low Tide Eau de Toilette on the brush, so I smell like I went swimming.
