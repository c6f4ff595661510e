- id: demo-pri-01
  title: Everything I finished this year
  age: { days: 0, hours: 2 }
  scene: "12"
  description: |-
    I kept my empties in a box under the desk for twelve months. HR has questions.

    0:00 The box
    1:05 Fragrance
    3:00 Skin
    5:10 Hair
    7:15 Lips

    Orvélie Rose Minuit Eau de Parfum https://links.example/priya/rose
    Fenn & Tarrow Rosehip Face Oil* https://links.example/priya/oil
    Strandel Air Lift Dry Shampoo https://links.example/priya/hair
    Pomlo Jelly Lip Oil https://links.example/priya/lip

    *gifted

- id: demo-pri-02
  title: Desk to dinner in the office bathroom
  age: { days: 6, hours: 6 }
  scene: "06"
  description: |-
    Eight minutes, terrible lighting, one reservation at seven.

    0:00 The damage
    1:30 Eyes
    5:30 Lips

- id: demo-pri-03
  title: A full face of Pomlo in ten minutes
  age: { days: 15, hours: 3 }
  scene: "02"
  hasPaidPromotion: true
  description: |-
    Pomlo asked if I could do a whole look before my cab arrived. Challenge accepted.

    Shop the look: https://links.example/priya/pomlo

- id: demo-pri-04
  title: Base that survives a twelve-hour day
  age: { days: 24, hours: 10 }
  scene: "08"
  description: |-
    Filmed at 7am, checked at 7pm, with no touch-ups in between.

    Business enquiries: team@afterfive.example
