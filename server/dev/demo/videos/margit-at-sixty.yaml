- id: demo-mar-01
  title: Forty years of perfume, three bottles left
  age: { days: 5, hours: 8 }
  scene: "04"
  description: |-
    I have given most of the collection away. These stay on the dressing table.

- id: demo-mar-02
  title: My face at sixty-four, and what I put on it
  age: { days: 16, hours: 4 }
  scene: "12"
  description: |-
    No miracles, only comfort and a good lipstick.

    0:00 A word about wrinkles
    1:15 Morning
    5:00 Color
    6:45 Evening

- id: demo-mar-03
  title: Postcards from the coast
  age: { days: 71, hours: 3 }
  scene: "14"
  description: |-
    A week by the sea with a very small suitcase. You asked what I packed:

    Calamere Citrus Cove Eau de Toilette is a gin and tonic one may wear at breakfast.
    Orvélie Voile Pressed Powder is as fine as breath, and kind to an older face.
