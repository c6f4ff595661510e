- id: demo-min-01
  title: The evening routine I've kept for two years
  age: { days: 3, hours: 4 }
  scene: "15"
  description: |-
    Four steps, in order, with the amounts I use. Not sponsored, I bought all of it myself.

    0:00 Why less works
    0:55 Step one
    2:50 Step two
    5:05 Step three
    7:35 Step four

    1. Yunsae Green Tea Cleansing Oil https://links.example/mina/1
    2. Yunsae Peach Glow Ampoule https://links.example/mina/2
    3. Yunsae Cloud Water Cream https://links.example/mina/3
    4. Yunsae Plum Night Lip Mask https://links.example/mina/4

- id: demo-min-02
  title: I measured my skin's hydration for 30 days
  age: { days: 12, hours: 8 }
  scene: "01"
  description: |-
    One meter, one spreadsheet, the same cheek every morning. The full data is here: https://links.example/mina/data

    0:00 The setup
    2:00 Third place
    4:15 Second place
    6:20 The winner
    8:15 The control

- id: demo-min-03
  title: What's in my work bag
  age: { days: 19, hours: 4 }
  scene: "11"
  description: |-
    The desk-side kit for a nine-hour day under air conditioning.

    Helomi Vitamin C Glow Mist* https://links.example/mina/mist
    Pomlo Jelly Lip Oil https://links.example/mina/lip
    Varrune Paper Musk Eau de Parfum https://links.example/mina/scent

    * = PR sample

- id: demo-min-04
  title: "Starting retinal: a twelve-week plan"
  age: { days: 58, hours: 10 }
  scene: "05"
  description: |-
    Go slower than you think. The calendar is free to print: https://links.example/mina/calendar

    0:00 Who this is for
    1:40 Kelvane Amino Gel Cleanser keeps things calm while your skin adjusts.
    4:10 Kelvane Retinal 0.1 Night Serum smoothed my forehead by week eight, at two nights a week.
    7:30 Helomi Daily Veil SPF 50 every single morning is the other half of the plan.
