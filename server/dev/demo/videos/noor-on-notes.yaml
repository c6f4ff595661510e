- id: demo-noo-01
  title: Roses for people who think they hate roses
  age: { days: 2, hours: 8 }
  scene: "04"
  description: |-
    Three florals, worn for a week each, described as honestly as I can.

    0:00 An apology to roses
    1:25 After dark
    4:20 At noon
    7:00 At dawn

- id: demo-noo-02
  title: Getting ready for my cousin's wedding
  age: { days: 11, hours: 6 }
  scene: "16"
  description: |-
    Four hundred guests and a scent that has to last until the final photograph. The earrings were gifted by my sister.

- id: demo-noo-03
  title: Scents for unbearable heat
  age: { days: 52, hours: 6 }
  scene: "14"
  description: |-
    What I wear when the air stops moving.
