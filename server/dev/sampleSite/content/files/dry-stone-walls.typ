#let document-title = "A short guide to dry stone walls"

#set document(title: document-title, author: "Rowan Ketteridge")
#set text(size: 11pt, lang: "en")
#set par(justify: true, spacing: 1.3em)
#set page(
  paper: "a5",
  margin: (x: 20mm, y: 24mm),
  numbering: "1",
  header: text(size: 8pt)[Harrowfell Walling Club #h(1fr) Notes for beginners],
)
#show heading: set block(above: 1.8em, below: 1em)

#text(size: 20pt, weight: "bold", document-title)

A dry stone wall is held together by nothing but its own weight and the care of the person who built it. That sounds like a weakness, and it is the reason such walls last. A mortared wall is rigid, and when the ground moves it cracks. A dry wall shrugs, settles, and grips a little tighter. Built properly, it will stand for a century, and when at last it falls, all the materials for the next one will be lying exactly where they are needed.

These notes cover what we teach on a first weekend. They are no substitute for picking up a stone, but they may save you from picking up the same one eleven times.

= What is inside

What looks like one wall is really two, built back to back and leaning gently together. At the ground they are about twice as far apart as at the top. The space between them is packed with small stones called hearting. At about knee height, long stones called throughs pass from one face to the other and tie them together, and along the top runs a row of heavy upright stones, the cope, which weighs everything down and discourages sheep.

Each part can be skimped without its showing on the day. The wall will look just as handsome in the photograph. It will let you know in about fifteen years.

= Taking down

Most of your work will be mending gaps, and the first job is to make the gap bigger. Strip back until you reach sound wall on both sides, leaving the ends stepped so that the new work can be knitted in. Lay the stone out on the grass as you go, with the copes furthest away and the largest stones nearest, and leave yourself a clear strip to stand in.

Beginners grudge this hour, because it looks like the opposite of progress. But you are not only moving the stones. You are meeting them, and later in the day, when you need a thin wedge with one square corner, you will find that you know where it is.

= Five rules

*Put the length into the wall.* A long stone laid along the face covers a gratifying amount of ground, and will be the first to fall out. Turn it so that only its end shows. A good wall hides most of every stone.

*Cross the joints.* Set one stone on two, and two on one, as a bricklayer does. A joint that runs up through several courses is a seam, and the frost will find it.

*Keep the middle full.* Place the hearting by hand, piece by piece, as you go. Never shovel it in. Walls seldom fall outwards; they collapse into their own hollow centres.

*Keep it level.* Each stone is a floor for the next. If you solve your present difficulty by leaving a slope, you have only posted it to yourself, and it will arrive in twenty minutes.

*Trust the string.* Stretch a line along each face and build up to it without touching it. Your eye will insist that the string is wrong. It has not been so far.

= Choosing a stone

It is said that a good waller never picks up a stone twice. This is untrue, but it points at something. The beginner picks up a stone and wanders along the wall looking for somewhere to put it. The old hand looks at the space first, holds its shape in mind, and then lets an eye run over the heap until something answers.

If it does not sit after two or three tries, put it down without resentment. It belongs somewhere else. Use the hammer sparingly, and wear glasses when you do. Lift with your legs, roll what you cannot lift, and never leave a finger anywhere that you would not leave an egg.

= Finishing

Set the copes tightly, like books on a shelf, and drive wedges between them until none will rock. Then clear the ground. There should be a barrowload of small stuff left over. If there is a great deal more, your wall is hollow; if there is none, you have probably built in somebody's lunch.

Two or three metres is a good day's work, and represents several tonnes lifted by hand. Within a week there will be spiders in it, and within a year a wren. In ten years the lichen will have closed over the join, and nobody will be able to tell where you began or ended. Among wallers this is considered the highest form of fame.
