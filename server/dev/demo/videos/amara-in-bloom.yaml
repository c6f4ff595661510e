- id: demo-ama-01
  title: My slow morning routine
  age: { days: 1, hours: 2 }
  scene: "01"
  description: |-
    No alarm, no rush, just the five things I do before the kettle boils. Come sit with me, bloomers.

    0:00 Good morning
    1:20 Toner
    4:00 Moisturizer
    6:30 Sunscreen
    8:55 Finishing touch

    On the tray:
    Yunsae Rice Milk Essence Toner https://links.example/amara/toner
    Yunsae Cloud Water Cream https://links.example/amara/cream
    Helomi Daily Veil SPF 50 https://links.example/amara/spf

    Today's lip was gifted by Pomlo.

- id: demo-ama-02
  title: Wash day after three weeks in braids
  age: { days: 9, hours: 10 }
  scene: "03"
  description: |-
    The braids are out and my scalp has opinions. Here is the whole reset, in real time.

    0:00 The takedown
    1:45 Cleanse
    3:50 Deep condition
    6:05 Style
    8:20 Face, while it dries

    Some links earn me a small commission: https://links.example/amara/wash

- id: demo-ama-03
  title: Packing for ten days with one tiny bag
  age: { days: 21, hours: 2 }
  scene: "07"
  description: |-
    Lisbon, carry-on only, and a lot of hair. These made the cut.

    Say hello: amara@bloom.example

- id: demo-ama-04
  title: Detangling without tears
  age: { days: 47, hours: 3 }
  scene: "13"
  description: |-
    The method my auntie taught me, slowed right down.

    0:00 Sections first
    2:25 Wrenna's Good Slip Conditioner lets the comb fall straight through, even at the crown.
    5:40 Ends to roots, always
    7:15 Wrenna's Honey Repair Mask once a month is why I've kept this length.
