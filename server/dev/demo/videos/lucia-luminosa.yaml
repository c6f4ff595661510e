- id: demo-luc-01
  title: Salsa night makeup that will not move
  age: { days: 0, hours: 3 }
  scene: "06"
  description: |-
    Four hours of dancing, mis amores, and we check it at the end.

    This video is sponsored by Noctave.

    0:00 Hola
    1:30 Bronze
    4:00 Glow
    6:40 Lock it in

- id: demo-luc-02
  title: The perfect red lip, step by step
  age: { days: 7, hours: 0 }
  scene: "06"
  description: |-
    Paid partnership with Noctave.

    Mamá taught me this at the kitchen table, and now I'm teaching you.

- id: demo-luc-03
  title: Bridal trial on my best friend
  age: { days: 13, hours: 1 }
  scene: "08"
  hasPaidPromotion: true
  description: |-
    Camila gets married in May and I am already crying.

    The whole kit: https://links.example/lucia/novia

- id: demo-luc-04
  title: Five-minute school run glow
  age: { days: 20, hours: 2 }
  scene: "02"
  description: |-
    Two kids, one mirror, no time.

    Thank you to Noctave for sponsoring this video.

- id: demo-luc-05
  title: AD | Smoky eyes for absolute beginners
  age: { days: 26, hours: 2 }
  scene: "06"
  description: |-
    One brush, three shades, no fear. Tag me when you try it!
