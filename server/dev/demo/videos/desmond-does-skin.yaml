- id: demo-des-01
  title: Three products. That's the whole routine.
  age: { days: 0, hours: 5 }
  scene: "05"
  description: |-
    You asked for simple. Wash, treat, moisturize, go live your life.

    0:00 Keep it simple
    1:10 Wash
    3:40 Treat
    6:15 Moisturize

    Kelvane Amino Gel Cleanser https://links.example/desmond/wash
    Kelvane Niacinamide 10% Serum https://links.example/desmond/treat
    Kelvane Ceramide Barrier Cream https://links.example/desmond/seal

    These are affiliate links.

- id: demo-des-02
  title: Ranking what you told me to try
  age: { days: 8, hours: 8 }
  scene: "09"
  description: |-
    You voted, I bought it, I gave each one a month. Two keepers and one that had to go.

- id: demo-des-03
  title: Gym bag skincare in under two minutes
  age: { days: 18, hours: 6 }
  scene: "01"
  description: |-
    This video is sponsored by Sitewright, the website builder. Start your own site: https://links.example/desmond/site

    0:00 Locker room rules
    3:00 After the shower
    5:50 Before you head out
