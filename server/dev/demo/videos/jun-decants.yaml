- id: demo-jun-01
  title: Is Varrune worth a full bottle?
  age: { days: 4, hours: 8 }
  scene: "10"
  description: |-
    I finished a 5 ml decant of each before saying a word.

    0:00 Ground rules
    1:30 Fig
    4:15 Cedar
    7:00 Musk

- id: demo-jun-02
  title: My entire shelf, in one take
  age: { days: 17, hours: 9 }
  scene: "16"
  hasStream: false
  description: |-
    Small apartment, small shelf, strict door policy.

- id: demo-jun-03
  title: Fresh scents under $120
  age: { days: 39, hours: 7 }
  scene: "14"
  description: |-
    Short one this week. Two that punch well above their price.

    0:00 The budget
    1:50 Calamere Citrus Cove Eau de Toilette keeps its grapefruit for five hours, which is unheard of.
    5:20 Calamere Low Tide Eau de Toilette is salt, driftwood and no laundry detergent.
