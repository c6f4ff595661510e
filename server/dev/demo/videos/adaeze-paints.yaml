- id: demo-ada-01
  title: Painting a sunset on deep skin
  age: { days: 2, hours: 1 }
  scene: "08"
  description: |-
    Color theory, but make it a face. Bring a fluffy brush.

    0:00 The reference
    1:15 Canvas
    3:20 Underpainting
    5:30 Color
    7:50 Varnish

- id: demo-ada-02
  title: Blush placement changes everything
  age: { days: 10, hours: 7 }
  scene: "02"
  description: |-
    Same face, same color, three completely different moods.

- id: demo-ada-03
  title: Restocking my working kit
  age: { days: 25, hours: 10 }
  scene: "12"
  description: |-
    What I rebought after a month of back-to-back shoots:

    Ochrene Serum Concealer stays smooth under studio lights for ten hours. https://links.example/adaeze/1
    Orvélie Satin Lipstick is the one every model asks to take home. https://links.example/adaeze/2
    Fenn & Tarrow Rosehip Face Oil revives tired skin between looks with a single drop. https://links.example/adaeze/3
    Noctave Ink Volume Mascara is the truest black on camera. https://links.example/adaeze/4

    Bookings and PR enquiries: studio@adaezepaints.example
