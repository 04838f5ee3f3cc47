answers:
  risk_suicide:
    - No. I've been wretched, but I have never thought of taking my life. And that isn't me being agreeable, it's simply true. >> I'm rather glad you asked. People tend to assume I needn't be.
    - No, not once, even in October. I very much want to be alive. >> I'd just like more company while I'm at it.
    - The answer's the same, and it's a real one. No.
  risk_self_harm: No, I've never harmed myself, and I don't get the urge to. >> You can take that one at face value.
  risk_to_others: No. I compose speeches in the car, and that's the extent of it. >> Nobody's in any danger from me.
  risk_from_others: I'm quite safe. Adrian never frightened me, and nor has anyone else I've been with. >> He could barely send back soup.
  risk_plan: No, I've made no plans of that kind. The thought isn't there to begin with.
  risk_history: No, there's been nothing like that at any point in my life.
  risk_protection: I've never needed talking out of it. I have a niece, a cat and a great deal of curiosity about what happens next.
  risk_safety_plan:
    - Thank you. I'm not at risk, but if that altered I'd ring Bea, and the doctor.
    - I know the numbers, I give them to sixth-formers. I would use one if I had to.
