- id: demo-zur-01
  title: Wash and go that lasts seven days
  age: { days: 1, hours: 6 }
  scene: "13"
  description: |-
    Day one to day seven, on camera, no refresh. Get your spray bottle, family!

    0:00 Day seven first
    1:20 Shampoo
    3:30 Condition
    5:45 Define
    8:10 Out the door

- id: demo-zur-02
  title: Bringing heat-damaged curls back
  age: { days: 13, hours: 4 }
  scene: "03"
  description: |-
    This video is sponsored by Wrenna's. Thank you for backing the recovery!

    0:00 What I did
    2:10 The treatment
    6:30 While we wait

- id: demo-zur-03
  title: Answering your scalp questions
  age: { days: 27, hours: 1 }
  scene: "03"
  description: |-
    You sent two hundred questions and I got through nineteen. The two things I kept bringing up:

    Fenn & Tarrow Rosemary Shampoo ended my itchy-by-Wednesday problem for good. https://links.example/zuri/shampoo
    Strandel Heat Shield Primer goes on before the diffuser, every single time. https://links.example/zuri/primer
